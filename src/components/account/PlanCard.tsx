import { StyleSheet, View } from 'react-native';

import { useAppConfig } from '../../account/useAppConfig';
import { spacing } from '../../theme';
import { BellMark, BrandGradient, Card, Icon, Text } from '../ui';

const FEATURES = [
  'Unlimited calls, texts and pictures',
  'Voicemail you can read',
  'Office hours and auto-replies',
  'Text campaigns to your customers',
  'Spam blocking and call screening',
];

export function PlanCard() {
  const price = useAppConfig().data?.price;
  return (
    <Card isPadded={false}>
      <BrandGradient style={styles.header}>
        <BellMark size={28} />
        <Text variant="headline" color="onHero" style={styles.name}>
          Shopbell
        </Text>
        <Text variant="title2" color="onHero">
          {price}
        </Text>
      </BrandGradient>
      <View style={styles.features}>
        {FEATURES.map((feature) => (
          <View key={feature} style={styles.feature}>
            <Icon isInline name="checkmark-circle" size={18} color="primaryText" />
            <Text variant="subhead" weight="medium" style={styles.featureText}>
              {feature}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    padding: spacing.lg,
  },
  name: { flexGrow: 1 },
  features: { gap: spacing.md, padding: spacing.lg },
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  featureText: { flex: 1 },
});
