import { View } from 'react-native';

import { createThemedStyles, radii, useIsLargeText } from '../../theme';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

/** An unread count. Renders nothing when `count` is 0. */
export function Badge({ count, size = 20 }: { count: number; size?: number }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  if (count === 0) return null;
  return (
    <View
      style={[
        styles.badge,
        { minWidth: size, minHeight: size, paddingHorizontal: size / (isLargeText ? 3 : 4) },
      ]}
    >
      <Text variant={size < 20 ? 'caption2' : 'caption'} weight="semibold" color="onPrimary">
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
}));
