import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { SearchContent } from '../../components/search/SearchContent';
import { EmptyState, NavBar, NavBarAction, Screen, SearchField } from '../../components/ui';
import { normalizeQuery, SEARCH_LABEL } from '../../search/useSearch';
import { spacing } from '../../theme';

export function SearchScreen() {
  const navigation = useNavigation();
  const inputRef = useRef<TextInput>(null);
  const [input, setInput] = useState('');
  const query = normalizeQuery(input);

  function clearInput() {
    setInput('');
    inputRef.current?.focus();
  }

  return (
    <Screen
      header={
        <NavBar
          leading="none"
          trailing={<NavBarAction label="Cancel" onPress={() => navigation.goBack()} />}
        >
          <SearchField
            ref={inputRef}
            autoFocus
            aria-label={SEARCH_LABEL}
            placeholder="Search"
            value={input}
            onChangeText={setInput}
            containerStyle={styles.field}
          />
        </NavBar>
      }
    >
      {query ? (
        <SearchContent query={query} onClear={clearInput} />
      ) : (
        <EmptyState
          icon="search"
          title="Search your line"
          message="Type a name, a number, or any words from a text, a note or a voicemail."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { marginRight: spacing.md },
});
