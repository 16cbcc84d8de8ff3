import { use } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, useFontScale } from '../../theme';
import { MaxFontScaleContext, Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

/** An unread count. Renders nothing when `count` is 0. */
export function Badge({ count, size = 20 }: { count: number; size?: number }) {
  const styles = useStyles();
  const diameter = size * Math.min(useFontScale(), use(MaxFontScaleContext));
  if (count === 0) return null;
  return (
    <View
      style={[
        styles.badge,
        { minWidth: diameter, minHeight: diameter, paddingHorizontal: diameter / 4 },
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
