import { getPurchaseVerb } from '../../account/subscription';
import { useAccount } from '../../account/useAccount';
import { useAppConfig } from '../../account/useAppConfig';
import { useSubscriptionAction } from '../../account/useSubscriptionAction';
import { RequestError } from '../system/RequestError';
import { Button } from '../ui';

/** Opens the operator's billing page. Its label names what the owner needs to do there. */
export function BillingButton() {
  const { subscription } = useAccount();
  const price = useAppConfig().data?.price;
  const management = useSubscriptionAction('manage');

  const priceSuffix = price ? ` for ${price}` : '';
  const labels = {
    none: `Subscribe${priceSuffix}`,
    trial: `Subscribe${priceSuffix}`,
    active: 'Manage subscription',
    grace: 'Update payment',
    expired: `${getPurchaseVerb(subscription)}${priceSuffix}`,
  };

  return (
    <>
      <RequestError error={management.error} />
      <Button
        label={labels[subscription.state]}
        isLoading={management.isPending}
        onPress={management.mutate}
      />
    </>
  );
}
