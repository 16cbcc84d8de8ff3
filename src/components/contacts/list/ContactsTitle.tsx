import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';

import type { ContactSelection } from '../../../contacts/useContactSelection';
import { Button, LargeTitle, showActionSheet } from '../../ui';
import { useImportActions } from './useImportActions';

/** On a narrower screen, the buttons fit beside the title only without their icons. */
const MIN_WIDTH_FOR_ICONS = 350;

export function ContactsTitle({ selection }: { selection: ContactSelection }) {
  const navigation = useNavigation();
  const importActions = useImportActions();
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;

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
            icon={hasIcons ? 'download-outline' : undefined}
            label="Import"
            onPress={chooseImportSource}
          />
          <Button
            size="small"
            icon={hasIcons ? 'add' : undefined}
            label="New"
            accessibilityLabel="New contact"
            onPress={() => navigation.navigate('ContactForm', {})}
          />
        </>
      }
    />
  );
}
