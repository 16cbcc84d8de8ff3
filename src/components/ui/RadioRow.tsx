import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { playHaptic } from '../../lib/haptics';
import { CheckIndicator } from './Checkbox';
import { Row, RowText } from './Row';

/** The Divider inset that aligns with a RadioRow's title. */
export const RADIO_ROW_DIVIDER_INSET = 52;

interface RadioRowProps {
  title: string;
  subtitle?: string;
  detail?: string;
  trailing?: ReactNode;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function RadioRow({
  title,
  subtitle,
  detail,
  trailing,
  isSelected,
  isDisabled,
  onPress,
  style,
}: RadioRowProps) {
  function handlePress() {
    playHaptic('selection');
    onPress();
  }

  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={handlePress}
      style={style}
    >
      <CheckIndicator shape="circle" isChecked={isSelected} isDisabled={isDisabled} />
      <RowText
        detail={detail}
        title={title}
        subtitle={subtitle}
        titleWeight={isSelected ? 'semibold' : 'medium'}
      >
        {trailing}
      </RowText>
    </Row>
  );
}
