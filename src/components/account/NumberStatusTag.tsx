import { useBusinessNumber } from '../../account/useAccount';
import { Tag } from '../ui';

export function NumberStatusTag() {
  const number = useBusinessNumber();
  if (!number) {
    return <Tag label="Released" tone="neutral" />;
  }
  return number.status === 'active' ? (
    <Tag label="Active" tone="success" />
  ) : (
    <Tag label="Paused" tone="warning" />
  );
}
