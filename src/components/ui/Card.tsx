import { View, type ViewProps } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../theme';
import { BackgroundContext, useIsOnGroupedBackground } from './BackgroundContext';
import { PressableScale } from './PressableScale';

interface CardProps extends ViewProps {
  isPadded?: boolean;
  /** Makes the whole card one button. */
  onPress?: () => void;
}

/** A rounded surface. On a plain background it gets a border, because the colors are equal. */
export function Card({ isPadded = true, onPress, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  const isOnGroupedBackground = useIsOnGroupedBackground();
  const cardStyle = [
    styles.card,
    isPadded && styles.padded,
    !isOnGroupedBackground && styles.bordered,
    style,
  ];
  return (
    <BackgroundContext value="plain">
      {onPress ? (
        <PressableScale {...viewProps} onPress={() => onPress()} style={cardStyle} />
      ) : (
        <View {...viewProps} style={cardStyle} />
      )}
    </BackgroundContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderRadius: radii.card, backgroundColor: colors.surface, overflow: 'hidden' },
  padded: { padding: spacing.lg },
  bordered: { borderWidth: 1, borderColor: colors.border },
}));
