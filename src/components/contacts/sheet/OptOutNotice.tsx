import type { Contact } from '../../../contacts/types';
import { NoticeCard } from '../../ui';

export function OptOutNotice({ contact, onUndo }: { contact: Contact; onUndo: () => void }) {
  if (!contact.optedOut) {
    return null;
  }
  const cause = contact.optedOutByCustomer
    ? 'They asked by text, and can text START to opt back in.'
    : 'You recorded this.';
  return (
    <NoticeCard
      tone="warning"
      icon="remove-circle"
      title="Opted out"
      message={`No campaigns or auto-replies, but you can still text them. ${cause}`}
      action={contact.optedOutByCustomer ? undefined : { label: 'Undo opt-out', onPress: onUndo }}
    />
  );
}
