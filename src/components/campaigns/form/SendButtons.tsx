import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../../api/connection';
import { findSendHint } from '../../../campaigns/campaignTexts';
import type { CampaignPreview } from '../../../campaigns/models';
import { spacing } from '../../../theme';
import { Button, ButtonRow, Icon, Text } from '../../ui';

interface SendButtonsProps {
  preview: CampaignPreview | undefined;
  isScheduled: boolean;
  /** True while an upload or a save is pending. */
  isDisabled: boolean;
  onSchedule: () => void;
  onSend: () => void;
}

/** Schedule and Send now, below the reason why they are disabled. */
export function SendButtons({
  preview,
  isScheduled,
  isDisabled,
  onSchedule,
  onSend,
}: SendButtonsProps) {
  const hint = findSendHint(preview, useIsOnline());
  const canSend = preview !== undefined && !hint && !isDisabled;

  return (
    <>
      {hint && (
        <View style={styles.hint}>
          <Icon isInline name="lock-closed" size={14} color="textSecondary" />
          <Text variant="footnote" color="textSecondary" style={styles.hintText}>
            {hint}
          </Text>
        </View>
      )}
      <ButtonRow>
        <Button
          variant="soft"
          icon="calendar-outline"
          label={isScheduled ? 'Reschedule' : 'Schedule'}
          isDisabled={!canSend}
          onPress={onSchedule}
        />
        <Button icon="paper-plane" label="Send now" isDisabled={!canSend} onPress={onSend} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tight,
    paddingBottom: spacing.xs,
  },
  hintText: { flexShrink: 1 },
});
