import type { ContactSummary } from '../../contacts/types';
import { Avatar } from '../ui';

interface ContactAvatarProps {
  /** Null draws the avatar of an unknown number. */
  contact: Pick<ContactSummary, 'name'> | null | undefined;
  size?: number;
}

export function ContactAvatar({ contact, size }: ContactAvatarProps) {
  return <Avatar name={contact?.name} size={size} />;
}
