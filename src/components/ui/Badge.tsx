import { View } from 'react-native';

import { createThemedStyles, radii } from '../../theme';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

/** An unread count. Renders nothing when `count` is 0. */
export function Badge({ count, size = 20 }: { count: number; size?: number }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, { minWidth: size, height: size, paddingHorizontal: size / 4 }]}>
      <Text
        variant={size < 20 ? 'caption2' : 'caption'}
        weight="semibold"
        color="onPrimary"
        allowFontScaling={false}
      >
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
