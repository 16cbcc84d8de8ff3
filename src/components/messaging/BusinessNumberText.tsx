import { useBusinessNumber } from '../../account/useAccount';
import { formatPhoneNumber } from '../../lib/phone';
import { Text } from '../ui';

/** The business number, emphasized inside a sentence. */
export function BusinessNumberText() {
  const businessNumber = useBusinessNumber();
  if (!businessNumber) {
    return 'your business number';
  }
  return (
    <Text weight="semibold" color="text">
      {formatPhoneNumber(businessNumber.e164)}
    </Text>
  );
}
