import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { matchesQuery } from '../../lib/textMatching';
import { spacing } from '../../theme';
import { BottomSheet } from './BottomSheet';
import { Divider } from './Divider';
import { RADIO_ROW_DIVIDER_INSET, RadioRow } from './RadioRow';
import { SearchField } from './SearchField';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
  /** A second line below the label. */
  description?: string;
  /** Muted text at the end of the row. */
  detail?: string;
}

interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

interface OptionSheetProps<Value> extends OptionListProps<Value> {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
}

const MIN_SEARCHABLE_OPTION_COUNT = 10;

/** A single-choice sheet that closes on selection. A long list gets a search field. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  const List = isSearchable ? SearchableOptionList : OptionList;

  function handleChange(selectedValue: Value) {
    sheetProps.onClose();
    onChange(selectedValue);
  }

  return (
    <BottomSheet {...sheetProps} isScrollable={false} isFullHeight={isSearchable}>
      <List options={options} value={value} onChange={handleChange} />
    </BottomSheet>
  );
}

function SearchableOptionList<Value extends string>({
  options,
  ...listProps
}: OptionListProps<Value>) {
  const [query, setQuery] = useState('');
  const matchingOptions = options.filter(({ label, description, value }) =>
    matchesQuery([label, description, value].join(' '), query),
  );
  return (
    <>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder="Search"
        containerStyle={styles.search}
      />
      {matchingOptions.length > 0 ? (
        <OptionList options={matchingOptions} {...listProps} />
      ) : (
        <Text color="textMuted" align="center" style={styles.empty}>
          Nothing matches “{query.trim()}”.
        </Text>
      )}
    </>
  );
}

function OptionList<Value extends string>({ options, value, onChange }: OptionListProps<Value>) {
  return (
    <View role="radiogroup" style={styles.list}>
      <FlatList
        data={options}
        keyExtractor={(option) => option.value}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={16}
        ItemSeparatorComponent={OptionDivider}
        renderItem={({ item }) => (
          <RadioRow
            title={item.label}
            subtitle={item.description}
            detail={item.detail}
            isSelected={item.value === value}
            onPress={() => onChange(item.value)}
          />
        )}
      />
    </View>
  );
}

function OptionDivider() {
  return <Divider inset={RADIO_ROW_DIVIDER_INSET} />;
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  list: { flexShrink: 1 },
  empty: { padding: spacing.xl },
});
