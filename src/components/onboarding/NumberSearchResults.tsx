import { useReservedNumber } from '../../account/useAccount';
import { useAvailableNumbers } from '../../account/useNumberPicker';
import { getErrorText } from '../../api/errorTexts';
import { formatCount } from '../../lib/formatCount';
import { Button, EmptyState, ErrorState, ListSkeleton } from '../ui';
import { NumberList, type NumberSelection } from './NumberList';

interface NumberSearchResultsProps extends NumberSelection {
  area: string;
  onClear: () => void;
}

/** The numbers on offer in `area`, below the owner's reservation if that is not among them. */
export function NumberSearchResults({ area, onClear, ...selection }: NumberSearchResultsProps) {
  const reservation = useReservedNumber();
  const { data: numbers, error, refetch } = useAvailableNumbers(area);
  const isReservationListed = numbers?.some(({ e164 }) => e164 === reservation?.e164);

  function renderResults() {
    if (area === '') {
      return reservation ? null : (
        <EmptyState
          icon="location"
          title="Where are your customers?"
          message="People are more likely to answer a local number."
        />
      );
    }
    if (!numbers) {
      return error ? (
        <ErrorState title="Couldn’t load numbers" message={getErrorText(error)} onRetry={refetch} />
      ) : (
        <ListSkeleton rowCount={6} rowHeight={66} avatarSize={24} />
      );
    }
    if (numbers.length === 0) {
      return (
        <EmptyState
          icon="search"
          title={`No numbers in “${area}”`}
          message="Try a nearby area code or a larger city."
        >
          <Button variant="soft" label="Clear" onPress={onClear} />
        </EmptyState>
      );
    }
    return (
      <NumberList
        title={`Available in ${area}`}
        detail={formatCount(numbers.length, 'number')}
        numbers={numbers}
        {...selection}
      />
    );
  }

  return (
    <>
      {reservation && !isReservationListed && (
        <NumberList title="Your choice" numbers={[reservation]} {...selection} />
      )}
      {renderResults()}
    </>
  );
}
