import { Fragment } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Campaign } from '../../../campaigns/models';
import { getDeliveryPercentages } from '../../../campaigns/progress';
import { formatCount } from '../../../lib/formatCount';
import { spacing } from '../../../theme';
import { Card, Divider, Icon, Section, Text } from '../../ui';
import { COUNT_FIELDS } from '../countFields';
import { DeliveryRing } from './DeliveryRing';

const NARROW_WINDOW_WIDTH = 360;

/** Explains why the counts are below the number of recipients. */
function describeUnsentTexts({ state, counts, recipientCount, skippedCount }: Campaign): string {
  return [
    state === 'cancelled' &&
      `Canceled after sending ${counts.sent} of ${formatCount(recipientCount ?? 0, 'text')}.`,
    skippedCount > 0 &&
      `Skipped ${formatCount(skippedCount, 'customer')} who opted out or got blocked after it started.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function ResultsCard({ campaign }: { campaign: Campaign }) {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width < NARROW_WINDOW_WIDTH;
  return (
    <Section footer={describeUnsentTexts(campaign)}>
      <Card style={[styles.card, { gap: isNarrow ? spacing.md : spacing.xl }]}>
        <DeliveryRing size={isNarrow ? 112 : 128} percentages={getDeliveryPercentages(campaign)} />
        {/* With large text, the counts wrap below the ring. */}
        <View style={[styles.fill, { minWidth: 128 * fontScale }]}>
          {COUNT_FIELDS.map(({ name, label, icon, color }, index) => {
            const count = campaign.counts[name].toLocaleString('en-US');
            return (
              <Fragment key={name}>
                {index > 0 && <Divider />}
                <View accessible role="group" aria-label={`${label} ${count}`} style={styles.row}>
                  <Icon isInline name={icon} size={15} color={color} />
                  <Text variant="subhead" color="textSecondary" style={styles.fill}>
                    {label}
                  </Text>
                  <Text variant="headline" isTabular>
                    {count}
                  </Text>
                </View>
              </Fragment>
            );
          })}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.md,
  },
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 37 },
});
