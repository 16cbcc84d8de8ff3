import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { matchesQuery } from '../../lib/textMatching';
import { spacing } from '../../theme';
import { BottomSheet } from './BottomSheet';
import { Divider } from './Divider';
import { RADIO_ROW_DIVIDER_INSET, RadioRow } from './RadioRow';
import { SearchField } from './SearchField';
import { SettingsGroup } from './SettingsGroup';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
  /** A second line below the label. */
  description?: string;
  /** Muted text at the end of the row. */
  detail?: string;
}

interface OptionSelection<Value> {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

interface OptionListProps<Value> extends OptionSelection<Value> {
  options: readonly Option<Value>[];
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
    <BottomSheet {...sheetProps} isScrollable={!isSearchable} isFullHeight={isSearchable}>
      <List options={options} value={value} onChange={handleChange} />
    </BottomSheet>
  );
}

function SearchableOptionList<Value extends string>({
  options,
  ...rowProps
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
        <View role="radiogroup" style={styles.list}>
          <FlashList
            data={matchingOptions}
            keyExtractor={(option) => option.value}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            ItemSeparatorComponent={OptionDivider}
            renderItem={({ item }) => <OptionRow option={item} {...rowProps} />}
          />
        </View>
      ) : (
        <Text color="textMuted" align="center" style={styles.empty}>
          Nothing matches “{query.trim()}”.
        </Text>
      )}
    </>
  );
}

function OptionList<Value extends string>({ options, ...rowProps }: OptionListProps<Value>) {
  return (
    <View role="radiogroup">
      <SettingsGroup variant="flush" dividerInset={RADIO_ROW_DIVIDER_INSET}>
        {options.map((option) => (
          <OptionRow key={option.value} option={option} {...rowProps} />
        ))}
      </SettingsGroup>
    </View>
  );
}

function OptionRow<Value>({
  option,
  value,
  onChange,
}: OptionSelection<Value> & { option: Option<Value> }) {
  return (
    <RadioRow
      title={option.label}
      subtitle={option.description}
      detail={option.detail}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  );
}

function OptionDivider() {
  return <Divider inset={RADIO_ROW_DIVIDER_INSET} />;
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  list: { flex: 1 },
  empty: { padding: spacing.xl },
});
