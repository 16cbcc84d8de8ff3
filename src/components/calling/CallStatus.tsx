import { StyleSheet, View } from 'react-native';

import type { ActiveCall } from '../../calling/activeCall';
import { describeCallStatus } from '../../calling/callStatus';
import { useNow } from '../../lib/useNow';
import { spacing } from '../../theme';
import { Text, Waveform } from '../ui';

const TIMER_REFRESH_INTERVAL_MS = 250;
const AUDIO_SYMBOL_PEAKS = [0.2, 0.9, 0.35, 0.55];

export function useCallStatusText(call: ActiveCall): string {
  return describeCallStatus(call, useNow(TIMER_REFRESH_INTERVAL_MS));
}

export function CallStatus({ call }: { call: ActiveCall }) {
  const statusText = useCallStatusText(call);
  const isTimerShown = call.phase === 'connected' && !call.isReconnecting && !call.isOnHold;
  return (
    <View style={styles.status}>
      {isTimerShown && (
        <Waveform
          peaks={AUDIO_SYMBOL_PEAKS}
          progress={1}
          height={14}
          color="callConnected"
          style={styles.symbol}
        />
      )}
      <Text
        role={isTimerShown ? 'timer' : undefined}
        aria-live={isTimerShown ? 'off' : 'polite'}
        variant="title2"
        weight="medium"
        color="onCallMuted"
        align="center"
        isTabular={isTimerShown}
      >
        {statusText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  symbol: { width: 23 },
});
