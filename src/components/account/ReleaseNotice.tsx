import { countDaysUntil, getPurchaseVerb } from '../../account/subscription';
import { useAccount, useBusinessNumber } from '../../account/useAccount';
import { formatCount } from '../../lib/formatCount';
import { formatPhoneNumber } from '../../lib/phone';
import { formatDate } from '../../lib/time';
import { useNow } from '../../lib/useNow';
import { NoticeCard } from '../ui';

/** When an expired line loses its number. Renders nothing in any other state. */
export function ReleaseNotice() {
  const { subscription } = useAccount();
  const { releasesAt } = subscription;
  const verb = getPurchaseVerb(subscription);
  const number = useBusinessNumber();
  const now = useNow();

  if (!releasesAt) {
    return null;
  }
  if (!number) {
    return (
      <NoticeCard
        tone="warning"
        icon="call"
        title="Your number was released"
        message={`${verb} to pick a new one. Your contacts and history are still here.`}
      />
    );
  }
  const dayCount = countDaysUntil(releasesAt, now);
  return (
    <NoticeCard
      tone="warning"
      icon="hourglass"
      title={`${dayCount === 0 ? 'Last day' : formatCount(dayCount, 'day')} to keep your number`}
      message={`${verb} by ${formatDate(releasesAt)}, or ${formatPhoneNumber(number.e164)} will be released.`}
    />
  );
}
