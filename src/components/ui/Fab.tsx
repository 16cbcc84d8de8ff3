import { StyleSheet } from 'react-native';

import { radii, shadows, spacing } from '../../theme';
import { BrandGradient } from './BrandGradient';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

interface FabProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
}

/** The floating action button. The list behind it needs `sizes.listEndPadding`. */
export function Fab({ icon, label, onPress }: FabProps) {
  return (
    <PressableScale aria-label={label} onPress={() => onPress()} style={styles.fab}>
      <BrandGradient style={styles.gradient}>
        <Icon name={icon} size={26} color="onHero" />
      </BrandGradient>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  fab: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    borderRadius: radii.card,
    ...shadows.fab,
  },
  gradient: {
    width: 56,
    height: 56,
    borderRadius: radii.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
