import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '../../theme';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { MaxFontScaleContext, Text } from './Text';

type FilledIconName<Name = IconName> = Name extends `${infer Filled}-outline` ? Filled : never;

export interface TabBarItem {
  label: string;
  /** The filled icon. An unselected tab shows its `-outline` variant. */
  icon: FilledIconName;
  badgeCount?: number;
  isSelected: boolean;
  onPress: () => void;
}

const TAB_FONT_SCALE = 1.15;

export function TabBar({ items }: { items: TabBarItem[] }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(bottom, spacing.xs) }]}>
      <MaxFontScaleContext value={TAB_FONT_SCALE}>
        {items.map((item) => (
          <Tab key={item.label} {...item} />
        ))}
      </MaxFontScaleContext>
    </View>
  );
}

function Tab({ label, icon, badgeCount = 0, isSelected, onPress }: TabBarItem) {
  const styles = useStyles();
  const color = isSelected ? 'primaryText' : 'textMuted';
  return (
    <PressableScale
      role="tab"
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} unread` : label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.tab}
    >
      <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
      <Text
        variant="caption2"
        weight={isSelected ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
      >
        {label}
      </Text>
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Badge count={badgeCount} size={16} />
        </View>
      )}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.background,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 3, minHeight: 50 },
  badge: {
    position: 'absolute',
    top: 2,
    left: '50%',
    marginLeft: spacing.sm,
    padding: 2,
    borderRadius: 10,
    backgroundColor: colors.background,
  },
}));
