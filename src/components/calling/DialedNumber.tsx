import { getStringAsync } from 'expo-clipboard';
import { StyleSheet, View } from 'react-native';

import { useBusinessCountry } from '../../account/useAccount';
import { toDialInput } from '../../calling/dialInput';
import { formatPartialNumber } from '../../lib/phone';
import { sizes, spacing } from '../../theme';
import { Chip, PressableScale, showActionSheet, showErrorToast, Text } from '../ui';

/** The longest formatted number that fits a 320-point screen in the `display` style. */
const MAX_DISPLAY_LENGTH = 14;

interface DialedNumberProps {
  input: string;
  onChange: (input: string) => void;
  onSearch: () => void;
}

/** The formatted number. While it is empty, the other two ways to enter one take its place. */
export function DialedNumber({ input, onChange, onSearch }: DialedNumberProps) {
  const country = useBusinessCountry();
  const formattedNumber = formatPartialNumber(input, country);

  async function pasteNumber() {
    // A denied clipboard read is treated as an empty clipboard.
    const pastedInput = toDialInput(await getStringAsync().catch(() => ''), country);
    if (pastedInput) onChange(pastedInput);
    else showErrorToast('No number to paste', { message: 'Copy a phone number first.' });
  }

  function showEditActions() {
    showActionSheet({
      title: formattedNumber,
      actions: [
        { label: 'Paste', icon: 'clipboard-outline', onPress: pasteNumber },
        { label: 'Clear', icon: 'backspace-outline', tone: 'neutral', onPress: () => onChange('') },
      ],
    });
  }

  if (!input) {
    return (
      <View style={styles.line}>
        <Chip variant="action" icon="search" label="Search contacts" onPress={onSearch} />
        <Chip variant="action" icon="clipboard-outline" label="Paste" onPress={pasteNumber} />
      </View>
    );
  }
  return (
    <PressableScale
      accessibilityHint="Paste or clear the number"
      onPress={showEditActions}
      style={styles.line}
    >
      <Text
        variant={formattedNumber.length > MAX_DISPLAY_LENGTH ? 'title1' : 'display'}
        weight="semibold"
        numberOfLines={1}
        ellipsizeMode="head"
        allowFontScaling={false}
      >
        {formattedNumber}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
});
