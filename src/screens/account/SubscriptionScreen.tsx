import type { ComponentProps } from 'react';
import { RefreshControl } from 'react-native';

import { describeTrialEnd } from '../../account/subscription';
import { useAccount } from '../../account/useAccount';
import { useSubscriptionAction } from '../../account/useSubscriptionAction';
import { BillingButton } from '../../components/account/BillingButton';
import { PlanCard } from '../../components/account/PlanCard';
import { PurchaseLinks } from '../../components/account/PurchaseLinks';
import { ReleaseNotice } from '../../components/account/ReleaseNotice';
import { ConnectionBanner } from '../../components/system/ConnectionBanner';
import { showRequestError } from '../../components/system/showRequestError';
import { NavBar, ScrollScreen, StatusHeading } from '../../components/ui';
import { formatDate, formatLongDate, formatShortTime } from '../../lib/time';
import { useNow } from '../../lib/useNow';
import type { Subscription } from '../../services/subscription';

function getHeading(
  { state, trialEndsAt, renewsAt, expiresAt }: Subscription,
  now: number,
): ComponentProps<typeof StatusHeading> {
  switch (state) {
    case 'trial':
      return {
        icon: 'gift',
        tone: 'primary',
        title: describeTrialEnd(trialEndsAt, now),
        message: `Subscribe by ${formatShortTime(trialEndsAt)} on ${formatLongDate(trialEndsAt)} to keep your line on. Nothing is charged unless you do.`,
      };
    case 'active':
      return {
        icon: 'checkmark',
        tone: 'success',
        title: 'You’re subscribed',
        message: renewsAt
          ? `Your plan renews on ${formatDate(renewsAt)}.`
          : `Your plan won’t renew. Your line stays on until ${formatDate(expiresAt)}.`,
      };
    case 'grace':
      return {
        icon: 'card',
        tone: 'warning',
        title: 'Your payment is overdue',
        message: `Calls and texts work until ${formatDate(expiresAt)}. Campaigns are paused.`,
      };
    case 'expired':
    case 'none':
      return {
        icon: 'pause',
        tone: 'warning',
        title: 'Your line is paused',
        message: 'You need a subscription to call and text.',
      };
  }
}

export function SubscriptionScreen() {
  const { subscription } = useAccount();
  const now = useNow();
  const refresh = useSubscriptionAction('getState');

  return (
    <ScrollScreen
      background="grouped"
      header={<NavBar title="Subscription" />}
      refreshControl={
        <RefreshControl
          refreshing={refresh.isPending}
          onRefresh={() => refresh.mutate(undefined, { onError: showRequestError })}
        />
      }
      footer={<BillingButton />}
      footerLinks={<PurchaseLinks />}
    >
      <ConnectionBanner />
      <StatusHeading {...getHeading(subscription, now)} />
      <ReleaseNotice />
      <PlanCard />
    </ScrollScreen>
  );
}
