import { View } from 'react-native';

import { createThemedStyles, radii, sizes } from '../../theme';
import { Icon, IconButton, PressableScale } from '../ui';
import { useKeySize } from './Keypad';

interface DialerActionsProps {
  hasInput: boolean;
  isCallDisabled: boolean;
  onText: () => void;
  onCall: () => void;
  onDelete: () => void;
  onClear: () => void;
}

/** The three cells of the dialer's last row. */
export function DialerActions({
  hasInput,
  isCallDisabled,
  onText,
  onCall,
  onDelete,
  onClear,
}: DialerActionsProps) {
  const styles = useStyles();
  const cellStyle = [styles.cell, useKeySize()];
  const sideButtonProps = {
    size: sizes.touchTarget,
    iconSize: 28,
    color: 'textSecondary',
  } as const;
  return (
    <>
      <View style={cellStyle}>
        {hasInput && (
          <IconButton
            {...sideButtonProps}
            icon="chatbubble-outline"
            label="Text this number"
            onPress={onText}
          />
        )}
      </View>
      <PressableScale
        aria-label="Call"
        haptic="medium"
        disabled={isCallDisabled}
        onPress={() => onCall()}
        style={[cellStyle, styles.call, isCallDisabled && styles.disabledCall]}
      >
        <Icon name="call" size={30} color={isCallDisabled ? 'textMuted' : 'onCall'} />
      </PressableScale>
      <View style={cellStyle}>
        {hasInput && (
          <IconButton
            {...sideButtonProps}
            icon="backspace-outline"
            label="Delete last digit"
            haptic="light"
            onPress={onDelete}
            onLongPress={onClear}
          />
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { alignItems: 'center', justifyContent: 'center' },
  call: { borderRadius: radii.sheet, backgroundColor: colors.answer },
  disabledCall: { backgroundColor: colors.border },
}));
