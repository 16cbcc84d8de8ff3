import { splitByMatches } from '../../lib/textMatching';
import { useTheme } from '../../theme';
import { Text, type TextProps } from './Text';

interface HighlightedTextProps extends Omit<TextProps, 'children'> {
  text: string;
  query?: string;
}

/** Marks the words of `query` in `text`, ignoring case and accents. */
export function HighlightedText({ text, query, ...textProps }: HighlightedTextProps) {
  const { colors } = useTheme();
  if (!query) return <Text {...textProps}>{text}</Text>;
  return (
    <Text {...textProps}>
      {splitByMatches(text, query).map((segment, index) =>
        segment.isMatch ? (
          <Text
            key={index}
            color="text"
            weight="semibold"
            style={{ backgroundColor: colors.highlight }}
          >
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}
