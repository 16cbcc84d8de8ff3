import { getStringAsync } from 'expo-clipboard';
import { StyleSheet, View } from 'react-native';

import { useBusinessCountry } from '../../account/useAccount';
import { toDialInput } from '../../calling/dialInput';
import { formatPartialNumber } from '../../lib/phone';
import { sizes, spacing } from '../../theme';
import { Chip, PressableScale, showActionSheet, showErrorToast, Text } from '../ui';

/** The longest formatted number that fits a 320-point screen in the `display` style. */
const MAX_DISPLAY_LENGTH = 14;
/** Shorter input is not formatted, so that 911 is not shown as the area code "(911)". */
const MIN_FORMATTED_LENGTH = 4;

interface DialedNumberProps {
  input: string;
  onChange: (input: string) => void;
  onSearch: () => void;
}

/** The formatted number. While it is empty, it offers contact search and paste. */
export function DialedNumber({ input, onChange, onSearch }: DialedNumberProps) {
  const country = useBusinessCountry();
  const formattedNumber =
    input.length < MIN_FORMATTED_LENGTH ? input : formatPartialNumber(input, country);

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
      <View>
        <View style={styles.line}>
          <Text variant="title1" weight="medium" color="textMuted" allowFontScaling={false}>
            Enter a number
          </Text>
        </View>
        <View style={styles.line}>
          <Chip variant="action" icon="search" label="Search contacts" onPress={onSearch} />
          <Chip variant="action" icon="clipboard-outline" label="Paste" onPress={pasteNumber} />
        </View>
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
