import { StyleSheet, View } from 'react-native';

import { labelColors, radii, sizes, spacing } from '../../../theme';
import { Field, Icon, PressableScale } from '../../ui';

const ROWS = [labelColors.slice(0, 5), labelColors.slice(5)];

interface ColorGridProps {
  value: string;
  onChange: (color: string) => void;
}

export function ColorGrid({ value, onChange }: ColorGridProps) {
  return (
    <Field label="Color" detail={labelColors.find(({ hex }) => hex === value)?.name}>
      <View role="radiogroup" aria-label="Color" style={styles.grid}>
        {ROWS.map((colors, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {colors.map(({ name, hex }) => (
              <PressableScale
                key={hex}
                role="radio"
                aria-label={name}
                aria-checked={hex === value}
                haptic="selection"
                onPress={() => onChange(hex)}
                style={[styles.ring, hex === value && { borderColor: hex }]}
              >
                <View style={[styles.swatch, { backgroundColor: hex }]}>
                  {hex === value && <Icon name="checkmark" size={22} color="onPrimary" />}
                </View>
              </PressableScale>
            ))}
          </View>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.sm },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  ring: {
    width: sizes.touchTarget + 2,
    height: sizes.touchTarget + 2,
    padding: 3,
    borderWidth: 2,
    borderRadius: radii.full,
    borderColor: 'transparent',
  },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
