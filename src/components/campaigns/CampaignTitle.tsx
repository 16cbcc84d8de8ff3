import { StyleSheet, View } from 'react-native';

import { getCampaignName } from '../../campaigns/campaignTexts';
import type { Campaign } from '../../campaigns/models';
import { spacing, typography, useIsLargeText, type TextVariant } from '../../theme';
import { Text, type TextProps } from '../ui';
import { CampaignStateTag } from './CampaignStateTag';

interface CampaignTitleProps extends Pick<TextProps, 'role' | 'numberOfLines'> {
  campaign: Campaign;
  variant: TextVariant;
}

/** The name, with the state beside its first line, or below it with large text. */
export function CampaignTitle({ campaign, ...textProps }: CampaignTitleProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={isLargeText ? styles.column : styles.row}>
      <Text {...textProps} style={!isLargeText && styles.name}>
        {getCampaignName(campaign)}
      </Text>
      <View style={[styles.tag, { minHeight: typography[textProps.variant].lineHeight }]}>
        <CampaignStateTag campaign={campaign} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.tight },
  column: { alignItems: 'flex-start', gap: spacing.xs },
  name: { flex: 1 },
  tag: { justifyContent: 'center' },
});
