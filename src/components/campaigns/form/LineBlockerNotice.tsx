import { useAccount } from '../../../account/useAccount';
import type { SendBlocker } from '../../../campaigns/models';
import { NoticeCard } from '../../ui';
import { useBlockerAction } from '../useBlockerAction';

const DRAFT_ADVICE = 'Until then, save this one as a draft.';

/** Explains a blocker that no edit of the campaign can remove. */
export function LineBlockerNotice({ blocker }: { blocker: SendBlocker }) {
  const { business } = useAccount();
  const action = useBlockerAction(blocker);

  switch (blocker) {
    case 'registration_not_approved':
      return business?.registrationStatus === 'pending' ? (
        <NoticeCard
          tone="warning"
          icon="hourglass"
          title="Registration is pending"
          message={`Carriers are reviewing ${business.legalName.replace(/\.$/, '')}. You can send campaigns once it’s approved. ${DRAFT_ADVICE}`}
          action={action}
        />
      ) : (
        <NoticeCard
          tone="danger"
          icon="alert-circle"
          title="Registration isn’t approved"
          message={`Fix your business details and resubmit them to send campaigns. ${DRAFT_ADVICE}`}
          action={action}
        />
      );
    case 'subscription_required':
      return (
        <NoticeCard
          tone="warning"
          icon="card"
          title="Your subscription isn’t active"
          message={`You can send campaigns once you renew. ${DRAFT_ADVICE}`}
          action={action}
        />
      );
    case 'line_inactive':
      return (
        <NoticeCard
          tone="danger"
          icon="pause-circle"
          title="Your line isn’t active"
          message={`You can send campaigns once it’s active again. ${DRAFT_ADVICE}`}
        />
      );
    default:
      return null;
  }
}
