import { useNavigation } from '@react-navigation/native';

import {
  describeSkipReason,
  getEntryTitle,
  type ImportEntry,
} from '../../../contacts/import/importEntries';
import { useRecentlySavedContacts } from '../../../contacts/useContactMutations';
import { SettingsRow, TextLink } from '../../ui';

export function SkippedRow({ entry }: { entry: ImportEntry }) {
  const navigation = useNavigation();
  const { name, phones, email } = entry.record;
  const title = getEntryTitle(entry);
  const isFixed = useRecentlySavedContacts().some((contact) => contact.name === title);

  function openForm() {
    navigation.navigate('ContactForm', {
      name: name ?? '',
      phone: phones[0] ?? '',
      email: email ?? '',
    });
  }

  if (isFixed) {
    return (
      <SettingsRow icon="checkmark-circle" tone="success" title={title} subtitle="Now saved" />
    );
  }
  return (
    <SettingsRow
      icon="alert-circle"
      tone="warning"
      title={title}
      subtitle={describeSkipReason(entry)}
      trailing={<TextLink label="Fix" accessibilityLabel={`Fix ${title}`} onPress={openForm} />}
    />
  );
}
