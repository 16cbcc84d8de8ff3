import type { Campaign } from './models';

/** The recipients whose text was sent or failed. `sent` and `failed` overlap, so they cannot be added. */
function countAttempts({ state, counts, recipientCount, skippedCount, remainingCount }: Campaign) {
  const minimumCount = Math.max(counts.sent, counts.delivered + counts.failed);
  // A cancellation leaves recipients who are neither skipped nor remaining.
  return state === 'cancelled'
    ? minimumCount
    : Math.max(minimumCount, (recipientCount ?? 0) - skippedCount - remainingCount);
}

/** The delivered and failed texts, in percent of all attempts. */
export function getDeliveryPercentages(campaign: Campaign): { delivered: number; failed: number } {
  const attemptCount = Math.max(1, countAttempts(campaign));
  const { delivered, failed } = campaign.counts;
  return { delivered: (100 * delivered) / attemptCount, failed: (100 * failed) / attemptCount };
}
