import { StyleSheet } from 'react-native';

import { useBusinessCountry } from '../../account/useAccount';
import { getErrorText } from '../../api/errorTexts';
import { parsePhoneInput } from '../../lib/phone';
import { listMatchedSections } from '../../search/searchEntries';
import { useSearch } from '../../search/useSearch';
import { spacing } from '../../theme';
import { ConnectionBanner } from '../system/ConnectionBanner';
import { Button, EmptyState, ErrorState, ListSkeleton } from '../ui';
import { SearchResultList } from './SearchResultList';

/** The results of a query that is not empty, or the reason why there are none. */
export function SearchContent({ query, onClear }: { query: string; onClear: () => void }) {
  const country = useBusinessCountry();
  const { data, error, isPaused, isPlaceholderData, refetch } = useSearch(query);

  if (isPaused && (!data || isPlaceholderData)) {
    return (
      <EmptyState
        icon="cloud-offline"
        title="No connection"
        message="Your results will appear when you’re back online."
      />
    );
  }
  if (!data) {
    return error ? (
      <ErrorState title="Couldn’t search" message={getErrorText(error)} onRetry={refetch} />
    ) : (
      <ListSkeleton />
    );
  }

  const number = parsePhoneInput(data.query, country);
  const unsavedNumber =
    number.isValid && data.results.contacts.length === 0 ? number.e164 : undefined;
  if (!unsavedNumber && listMatchedSections(data.results).length === 0) {
    return (
      <EmptyState icon="search" title="No results" message={`Nothing matches “${data.query}”.`}>
        <Button variant="soft" label="Clear" onPress={onClear} />
      </EmptyState>
    );
  }
  return (
    <>
      <ConnectionBanner offlineMessage="These results may be out of date." style={styles.banner} />
      <SearchResultList {...data} unsavedNumber={unsavedNumber} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
});
