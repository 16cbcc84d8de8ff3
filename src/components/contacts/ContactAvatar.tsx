import type { ContactSummary } from '../../contacts/types';
import { Avatar } from '../ui';

interface ContactAvatarProps {
  /** Null draws the avatar of an unknown number. */
  contact: Pick<ContactSummary, 'id' | 'name'> | null | undefined;
  size?: number;
}

export function ContactAvatar({ contact, size }: ContactAvatarProps) {
  return <Avatar name={contact?.name} colorKey={contact?.id} size={size} />;
}
