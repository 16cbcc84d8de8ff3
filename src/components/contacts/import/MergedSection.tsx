import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

import type { ImportSummary } from '../../../contacts/import/useImportContacts';
import { formatCount } from '../../../lib/formatCount';
import { Avatar, BottomSheet, SettingsGroup, SettingsRow } from '../../ui';

export function MergedSection({ merged, labelIds }: Pick<ImportSummary, 'merged' | 'labelIds'>) {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const addition = labelIds.length === 1 ? 'label' : 'labels';

  function openContact(contactId: string) {
    setIsSheetOpen(false);
    navigation.navigate('ContactSheet', { contactId });
  }

  return (
    <>
      <SettingsGroup title="Merged">
        <SettingsRow
          icon="people"
          title={`${formatCount(merged.length, 'was', 'were')} already saved`}
          subtitle={`Your details kept, ${labelIds.length > 0 ? `new ${addition} added` : 'gaps filled in'}`}
          onPress={() => setIsSheetOpen(true)}
        />
      </SettingsGroup>
      <BottomSheet
        title="Already saved"
        isFullHeight
        isScrollable={false}
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <FlashList
          data={merged}
          keyExtractor={({ index }) => String(index)}
          renderItem={({ item: { contactId, name } }) => (
            <SettingsRow
              leading={<Avatar name={name} colorKey={contactId} size={36} />}
              title={name || 'No name'}
              onPress={() => openContact(contactId)}
            />
          )}
        />
      </BottomSheet>
    </>
  );
}
