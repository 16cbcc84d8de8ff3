import { getQueryDigits } from '../../contacts/contactMatches';
import { formatPhoneNumber } from '../../lib/phone';
import { Text } from '../ui';

/** A formatted number with the digits of `query` emphasized. It belongs inside a Text. */
export function MatchedNumber({ phone, query }: { phone: string; query: string }) {
  const number = formatPhoneNumber(phone);
  const digits = getQueryDigits(query);
  const match = digits ? new RegExp(`\\(?${Array.from(digits).join('\\D*')}`).exec(number) : null;
  if (!match) {
    return <Text>{number}</Text>;
  }
  return (
    <Text>
      {number.slice(0, match.index)}
      <Text weight="semibold" color="primaryText">
        {match[0]}
      </Text>
      {number.slice(match.index + match[0].length)}
    </Text>
  );
}
