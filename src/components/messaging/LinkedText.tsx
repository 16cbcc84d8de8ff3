import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useBusinessCountry } from '../../account/useAccount';
import { splitLinks, type LinkTarget } from '../../messaging/textLinks';
import { Text } from '../ui';
import { useOpenLink } from './useOpenLink';

interface LinkedTextProps {
  text: string;
  /** Underlines the links in the surrounding color, for a tinted background. */
  isUnderlined?: boolean;
  /** A link receives the touch, so it must repeat the long press of the control around it. */
  onLongPress?: () => void;
}

/** Goes inside a Text, and makes its web addresses and phone numbers tappable. */
export function LinkedText({ text, ...linkProps }: LinkedTextProps) {
  const country = useBusinessCountry();
  const segments = useMemo(() => splitLinks(text, country), [text, country]);
  return segments.map((segment, index) =>
    segment.target ? (
      <Link key={index} text={segment.text} target={segment.target} {...linkProps} />
    ) : (
      segment.text
    ),
  );
}

function Link({
  text,
  target,
  isUnderlined,
  onLongPress,
}: LinkedTextProps & { target: LinkTarget }) {
  const openLink = useOpenLink();
  return (
    <Text
      role="link"
      weight={isUnderlined ? 'medium' : 'semibold'}
      color={isUnderlined ? undefined : 'primaryText'}
      onPress={() => openLink(target)}
      onLongPress={onLongPress}
      style={isUnderlined && styles.underlined}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  underlined: { textDecorationLine: 'underline' },
});
