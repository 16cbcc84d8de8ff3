import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { playHaptic } from '../../lib/haptics';
import { createThemedStyles, radii } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface CheckIndicatorProps {
  isChecked: boolean | 'mixed';
  isDisabled?: boolean;
  shape?: 'square' | 'circle';
}

/** The check mark alone, for a row that is itself the checkbox or radio button. */
export function CheckIndicator({ isChecked, isDisabled, shape = 'square' }: CheckIndicatorProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.box,
        styles[shape],
        isChecked && styles.checked,
        isDisabled && styles.disabled,
      ]}
    >
      {isChecked && (
        <Icon
          name={isChecked === 'mixed' ? 'remove' : 'checkmark'}
          size={17}
          color={isDisabled ? 'textMuted' : 'onPrimary'}
        />
      )}
    </View>
  );
}

interface CheckboxProps extends Omit<CheckIndicatorProps, 'shape'> {
  /** The accessible name, and the visible text unless `children` is given. */
  label: string;
  onChange: (isChecked: boolean) => void;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A row that is one checkbox. Pressing a `mixed` checkbox checks it. */
export function Checkbox({
  label,
  isChecked,
  isDisabled,
  onChange,
  children,
  style,
}: CheckboxProps) {
  const styles = useStyles();

  function handlePress() {
    playHaptic('selection');
    onChange(isChecked !== true);
  }

  return (
    <Row
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={handlePress}
      style={style}
    >
      <CheckIndicator isChecked={isChecked} isDisabled={isDisabled} />
      {children ?? (
        <Text weight="medium" style={styles.label}>
          {label}
        </Text>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
  },
  square: { borderRadius: 7 },
  circle: { borderRadius: radii.full },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabled: { borderColor: colors.border, backgroundColor: colors.fill },
  label: { flex: 1 },
}));
