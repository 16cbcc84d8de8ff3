import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorText } from '../../api/errorTexts';
import { ContactListSkeleton } from '../../components/contacts/ContactListSkeleton';
import {
  ContactFilterBar,
  type ContactGroup,
} from '../../components/contacts/list/ContactFilterBar';
import { ContactList } from '../../components/contacts/list/ContactList';
import { ContactListToolbar } from '../../components/contacts/list/ContactListToolbar';
import { ContactsTitle } from '../../components/contacts/list/ContactsTitle';
import { NoContacts } from '../../components/contacts/list/NoContacts';
import { SelectionActions } from '../../components/contacts/list/SelectionActions';
import { ConnectionBanner } from '../../components/system/ConnectionBanner';
import { showRequestError } from '../../components/system/showRequestError';
import {
  Button,
  EmptyState,
  ErrorState,
  LargeTitle,
  Screen,
  SearchField,
} from '../../components/ui';
import { countContacts } from '../../contacts/listEntries';
import { useContactSections, type ContactSort } from '../../contacts/useContactList';
import { useContactSelection } from '../../contacts/useContactSelection';
import { useLabelsById } from '../../contacts/useLabels';
import { useDebouncedValue } from '../../lib/useDebouncedValue';
import { spacing } from '../../theme';

export function ContactsScreen() {
  const [searchText, setSearchText] = useState('');
  const [chosenGroup, setChosenGroup] = useState<ContactGroup>({});
  const [sort, setSort] = useState<ContactSort>('name');
  const selection = useContactSelection({ onError: showRequestError });

  // A label that has been deleted no longer filters.
  const [label] = useLabelsById(chosenGroup.labelId ? [chosenGroup.labelId] : []);
  const group = { vip: chosenGroup.vip, labelId: label?.id };
  const query = useDebouncedValue(searchText.trim()) || undefined;
  const sectionsQuery = useContactSections({ filter: { ...group, query }, sort });
  const { data, error } = sectionsQuery;
  const isUnavailableOffline = sectionsQuery.isPlaceholderData && sectionsQuery.isPaused;
  const contactCount = data && !isUnavailableOffline ? countContacts(data.sections) : 0;

  function resetView() {
    setSearchText('');
    setChosenGroup({});
    if (isUnavailableOffline) {
      setSort('name');
    }
  }

  function renderContent() {
    if (!data) {
      return error ? (
        <ErrorState
          title="Couldn’t load your contacts"
          message={getErrorText(error)}
          onRetry={sectionsQuery.refetch}
        />
      ) : (
        <ContactListSkeleton />
      );
    }
    if (contactCount > 0) {
      // The key returns the list to its top when the view changes.
      return <ContactList key={JSON.stringify(data.view)} {...data} selection={selection} />;
    }
    const groupName = group.vip ? 'VIP' : label?.name;
    return (
      <EmptyState
        {...(isUnavailableOffline
          ? OFFLINE_VIEW
          : describeEmptyView(data.view.filter.query, groupName))}
      >
        <Button variant="soft" label="Clear" onPress={resetView} />
      </EmptyState>
    );
  }

  if (data?.sections.length === 0 && !Object.values(data.view.filter).some(Boolean)) {
    return (
      <Screen header={<LargeTitle title="Contacts" />}>
        <ConnectionBanner style={styles.banner} />
        <NoContacts />
      </Screen>
    );
  }
  return (
    <Screen
      header={
        <>
          <ContactsTitle selection={selection} />
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder="Search name, number or note"
            containerStyle={styles.search}
          />
          <ContactFilterBar group={group} onChange={setChosenGroup} />
          <ConnectionBanner
            offlineMessage={data ? undefined : 'This loads when you’re back online.'}
            style={styles.banner}
          />
          {data && contactCount > 0 && (
            <ContactListToolbar
              view={data.view}
              contactCount={contactCount}
              selection={selection}
              onSortChange={setSort}
            />
          )}
        </>
      }
      footerVariant="bar"
      footer={
        selection.selectedIds && (
          <SelectionActions
            selectedIds={selection.selectedIds}
            onApplied={selection.stopSelecting}
          />
        )
      }
    >
      {renderContent()}
    </Screen>
  );
}

const OFFLINE_VIEW = {
  icon: 'cloud-offline',
  title: 'This view needs a connection',
  message: 'Clear it to see the contacts saved on this phone.',
} as const;

function describeEmptyView(query: string | undefined, groupName = 'this label') {
  if (query) {
    return {
      icon: 'search',
      title: `Nobody matches “${query}”`,
      message: 'Try part of a name, a number or a note.',
    } as const;
  }
  return {
    icon: 'funnel',
    title: `Nobody in “${groupName}”`,
    message: 'Clear the filter to see all your contacts.',
  } as const;
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
});
