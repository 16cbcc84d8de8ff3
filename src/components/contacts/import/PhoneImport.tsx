import { StyleSheet } from 'react-native';

import { useAddressBook } from '../../../contacts/import/useImportSource';
import { useServices } from '../../../services/useServices';
import { spacing } from '../../../theme';
import { showRequestError } from '../../system/showRequestError';
import { Banner, EmptyState, ErrorState, NavBar, Screen } from '../../ui';
import { ContactListSkeleton } from '../ContactListSkeleton';
import { AccessDenied } from './AccessDenied';
import { ImportChecklist, type ImportFlowProps } from './ImportChecklist';
import { ImportStatus } from './ImportStatus';
import { SourceNotice } from './SourceNotice';

export function PhoneImport({ onImported, otherSourceAction }: ImportFlowProps) {
  const { system } = useServices();
  const { access, entries, error, refetch, extendAccess } = useAddressBook();
  const header = <NavBar leading="cancel" title="Import from phone" />;
  const noticeProps = { header, otherSourceAction };
  const retryAction = { label: 'Retry', icon: 'refresh', onPress: refetch } as const;
  const shareMoreAction = {
    label: 'Share more',
    onPress: () => extendAccess().catch(showRequestError),
  };

  if (access === 'denied') {
    return (
      <SourceNotice
        {...noticeProps}
        primaryAction={{
          label: 'Open Settings',
          icon: 'settings-outline',
          onPress: system.openSettings,
        }}
      >
        <AccessDenied />
      </SourceNotice>
    );
  }
  if (!entries) {
    return error ? (
      <SourceNotice {...noticeProps} primaryAction={retryAction}>
        <ErrorState
          icon="people"
          title="Couldn’t read your contacts"
          message="Nothing was added to Shopbell."
        />
      </SourceNotice>
    ) : (
      <Screen header={header}>
        <ImportStatus text="Reading your contacts…" />
        <ContactListSkeleton />
      </Screen>
    );
  }
  const isLimited = access === 'limited';
  if (entries.length === 0) {
    return (
      <SourceNotice {...noticeProps} primaryAction={isLimited ? shareMoreAction : retryAction}>
        <EmptyState
          icon="people"
          title={isLimited ? 'No contacts shared yet' : 'No contacts on this phone'}
          message={
            isLimited
              ? 'Choose the people that Shopbell may see.'
              : 'People you save in your phone’s Contacts app show up here.'
          }
        />
      </SourceNotice>
    );
  }
  return (
    <ImportChecklist
      source="device"
      entries={entries}
      onImported={onImported}
      header={
        <>
          {header}
          {isLimited && (
            <Banner
              tone="primary"
              icon="lock-closed"
              title="Limited access"
              message="Only people you shared."
              action={shareMoreAction}
              style={styles.banner}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
