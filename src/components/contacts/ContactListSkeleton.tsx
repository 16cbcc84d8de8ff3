import { ListSkeleton } from '../ui';

export function ContactListSkeleton() {
  return <ListSkeleton rowCount={8} rowHeight={60} avatarSize={40} />;
}
