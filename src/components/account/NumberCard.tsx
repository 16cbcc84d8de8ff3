import { StyleSheet, View } from 'react-native';

import { useAccount, useBusinessNumber } from '../../account/useAccount';
import { useShareNumber } from '../../account/useShareNumber';
import { formatPhoneNumber } from '../../lib/phone';
import { spacing, useIsLargeText } from '../../theme';
import { copyPhoneNumber } from '../system/copyPhoneNumber';
import { Button, HeroCard, Text } from '../ui';

/** The business's name and number, with Share and Copy. */
export function NumberCard() {
  const { business } = useAccount();
  const number = useBusinessNumber();
  const shareNumber = useShareNumber();
  const isLargeText = useIsLargeText();

  return (
    <HeroCard hasWatermark={!isLargeText}>
      <Text
        variant="subhead"
        weight="medium"
        color="onHeroMuted"
        numberOfLines={isLargeText ? 2 : 1}
      >
        {business?.displayName}
      </Text>
      <Text
        variant={isLargeText ? 'title2' : 'title1'}
        weight="bold"
        color="onHero"
        style={styles.number}
      >
        {number ? formatPhoneNumber(number.e164) : 'No number'}
      </Text>
      {number && (
        <View style={styles.actions}>
          <Button
            size="small"
            variant="onHero"
            icon="share-outline"
            label="Share"
            onPress={() => shareNumber(number.e164)}
          />
          <Button
            size="small"
            variant="onHeroSoft"
            icon="copy-outline"
            label="Copy"
            onPress={() => copyPhoneNumber(number.e164)}
          />
        </View>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  number: { marginTop: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: 20 },
});
