import { useState } from 'react';

import { useOutboundGuard } from '../../account/useOutboundGuard';
import { useLineStatus } from '../../availability/lineStatus';
import { Pill } from '../ui';
import { DoNotDisturbSheet } from './DoNotDisturbSheet';

/** Says how the line treats callers now. It opens do not disturb, or the paywall once expired. */
export function LineStatusPill() {
  const status = useLineStatus();
  const runUnlessExpired = useOutboundGuard();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isDndOn = status?.state === 'do_not_disturb';

  return (
    <>
      {status && (
        <Pill
          label={status.label}
          tone={status.tone}
          icon={isDndOn ? 'moon' : undefined}
          hasDot={!isDndOn}
          accessibilityHint={status.state === 'suspended' ? undefined : 'Opens Do not disturb'}
          onPress={() => runUnlessExpired(() => setIsSheetVisible(true))}
        />
      )}
      <DoNotDisturbSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
