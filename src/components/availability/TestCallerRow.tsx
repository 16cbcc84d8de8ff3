import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useBusinessCountry } from '../../account/useAccount';
import {
  PRIVATE_CALLER,
  SPAM_CALLER,
  UNKNOWN_CALLER,
  type TestCaller,
} from '../../availability/ruleTest';
import { useContactSearch } from '../../contacts/useContactSearch';
import { formatPhoneNumber, parsePhoneInput } from '../../lib/phone';
import { spacing } from '../../theme';
import { ContactAvatar } from '../contacts/ContactAvatar';
import { ContactMatchRow } from '../contacts/ContactMatchRow';
import { ContactSearchError } from '../contacts/ContactSearchError';
import { ContactTitle } from '../contacts/ContactTitle';
import { BottomSheet, DetailRow, Icon, IconTile, ListRow, SearchField, Text } from '../ui';

interface TestCallerRowProps {
  caller: TestCaller;
  onChange: (caller: TestCaller) => void;
}

/** The "Who" row of the rule test, with the sheet that changes it. */
export function TestCallerRow({ caller, onChange }: TestCallerRowProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function handleSelect(selectedCaller: TestCaller) {
    setIsSheetVisible(false);
    onChange(selectedCaller);
  }

  return (
    <>
      <DetailRow
        label="Who"
        labelWidth={44}
        trailing={<Icon name="chevron-expand" size={16} color="textMuted" />}
        onPress={() => setIsSheetVisible(true)}
      >
        <CallerAvatar caller={caller} size={32} />
        {caller.label ? (
          <Text weight="medium" style={styles.label}>
            {caller.label}
          </Text>
        ) : (
          <ContactTitle
            contact={caller.contact}
            remoteNumber={caller.remoteNumber}
            hasLabelDots={false}
          />
        )}
      </DetailRow>
      <BottomSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title="Who is it from?"
        isScrollable={false}
        isFullHeight
      >
        <CallerSearch onSelect={handleSelect} />
      </BottomSheet>
    </>
  );
}

function CallerAvatar({ caller, size }: { caller: TestCaller; size: number }) {
  switch (caller) {
    case SPAM_CALLER:
      return <IconTile icon="shield-half" tone="danger" shape="circle" size={size} />;
    case PRIVATE_CALLER:
      return <IconTile icon="eye-off" tone="neutral" shape="circle" size={size} />;
    default:
      return <ContactAvatar contact={caller.contact} size={size} />;
  }
}

function CallerSearch({ onSelect }: { onSelect: (caller: TestCaller) => void }) {
  const [query, setQuery] = useState('');
  const { matches, isLoading, error, refetch } = useContactSearch(query);
  const typedNumber = parsePhoneInput(query, useBusinessCountry());
  const typedCallers =
    typedNumber.isValid && matches.length === 0 ? [{ remoteNumber: typedNumber.e164 }] : [];
  const otherCallers: TestCaller[] = query.trim()
    ? typedCallers
    : [UNKNOWN_CALLER, PRIVATE_CALLER, SPAM_CALLER];

  return (
    <>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder="Name or number"
        containerStyle={styles.search}
      />
      <ScrollView keyboardShouldPersistTaps="handled">
        {otherCallers.map((caller) => (
          <ListRow
            key={caller.label ?? caller.remoteNumber}
            leading={<CallerAvatar caller={caller} size={40} />}
            onPress={() => onSelect(caller)}
          >
            <Text weight="medium">{caller.label ?? formatPhoneNumber(caller.remoteNumber)}</Text>
          </ListRow>
        ))}
        {matches.map((match) => (
          <ContactMatchRow
            key={match.phone}
            match={match}
            query={query}
            onPress={() => onSelect({ remoteNumber: match.phone, contact: match.contact })}
          />
        ))}
        {error && <ContactSearchError error={error} onRetry={refetch} />}
        {!isLoading && !error && matches.length + otherCallers.length === 0 && (
          <Text color="textMuted" align="center" style={styles.empty}>
            No contact matches. Try another name, or a full number.
          </Text>
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  empty: { padding: spacing.xl },
});
