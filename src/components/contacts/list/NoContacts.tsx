import { useNavigation } from '@react-navigation/native';

import { Button, ContactsIllustration, EmptyState } from '../../ui';
import { useImportActions } from './useImportActions';

export function NoContacts() {
  const navigation = useNavigation();
  const importActions = useImportActions();
  return (
    <EmptyState
      illustration={<ContactsIllustration />}
      title="Bring your customers in"
      message="See who’s calling, and keep work contacts apart from personal ones."
    >
      {importActions.map(({ label, icon, onPress }, index) => (
        <Button
          key={label}
          variant={index === 0 ? 'primary' : 'soft'}
          label={label}
          icon={icon}
          onPress={onPress}
        />
      ))}
      <Button
        variant="text"
        label="New contact"
        onPress={() => navigation.navigate('ContactForm', {})}
      />
    </EmptyState>
  );
}
