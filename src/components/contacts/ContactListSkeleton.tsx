import { ListSkeleton } from '../ui';

export function ContactListSkeleton({ rowCount = 8 }: { rowCount?: number }) {
  return <ListSkeleton rowCount={rowCount} rowHeight={60} avatarSize={40} />;
}
