import { useSubscriptionAction } from '../../account/useSubscriptionAction';
import type { Subscription } from '../../services/subscription';
import { showRequestError } from '../system/showRequestError';
import { showToast, TextLink } from '../ui';
import { LegalLinks } from './LegalLinks';

function showRestoreResult({ state }: Subscription) {
  if (state === 'active') {
    showToast('Your subscription is active');
  } else {
    showToast('No active purchase found', { icon: 'information-circle' });
  }
}

/** The links below a purchase button. */
export function PurchaseLinks() {
  const restoration = useSubscriptionAction('restore');
  return (
    <LegalLinks>
      <TextLink
        variant="footnote"
        weight="medium"
        label="Restore purchase"
        isDisabled={restoration.isPending}
        onPress={() => restoration.mutateAsync().then(showRestoreResult, showRequestError)}
      />
    </LegalLinks>
  );
}
