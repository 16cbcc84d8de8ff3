import { buildCampaign } from '../../dev/fakes/api/campaigns';
import { getDeliveryPercentages } from './progress';

const counts = { sent: 8, delivered: 6, failed: 2, optedOut: 0 };

test('skipped and remaining recipients are not attempts', () => {
  const campaign = buildCampaign({
    state: 'sending',
    counts,
    recipientCount: 20,
    skippedCount: 3,
    remainingCount: 7,
  });

  expect(getDeliveryPercentages(campaign)).toEqual({ delivered: 60, failed: 20 });
});

test('the recipients that a cancellation left out are not attempts', () => {
  const campaign = buildCampaign({ state: 'cancelled', counts, recipientCount: 1000 });

  expect(getDeliveryPercentages(campaign)).toEqual({ delivered: 75, failed: 25 });
});

test('a campaign without attempts has percentages of 0', () => {
  const campaign = buildCampaign({ state: 'sending', recipientCount: 5, remainingCount: 5 });

  expect(getDeliveryPercentages(campaign)).toEqual({ delivered: 0, failed: 0 });
});
