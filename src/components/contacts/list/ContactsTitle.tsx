import { useNavigation } from '@react-navigation/native';

import type { ContactSelection } from '../../../contacts/useContactSelection';
import { Button, LargeTitle, showActionSheet } from '../../ui';
import { useImportActions } from './useImportActions';

export function ContactsTitle({ selection }: { selection: ContactSelection }) {
  const navigation = useNavigation();
  const importActions = useImportActions();

  function chooseImportSource() {
    if (importActions.length === 1) {
      importActions[0].onPress();
    } else {
      showActionSheet({ title: 'Import contacts', actions: importActions });
    }
  }

  if (selection.selectedIds) {
    return (
      <LargeTitle
        title={`${selection.selectedIds.size.toLocaleString('en-US')} selected`}
        trailing={
          <Button size="small" variant="soft" label="Done" onPress={selection.stopSelecting} />
        }
      />
    );
  }
  return (
    <LargeTitle
      title="Contacts"
      trailing={
        <>
          <Button
            size="small"
            variant="soft"
            icon="download-outline"
            label="Import"
            onPress={chooseImportSource}
          />
          <Button
            size="small"
            icon="add"
            label="New"
            accessibilityLabel="New contact"
            onPress={() => navigation.navigate('ContactForm', {})}
          />
        </>
      }
    />
  );
}
