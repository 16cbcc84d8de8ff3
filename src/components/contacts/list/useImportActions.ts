import { useNavigation } from '@react-navigation/native';

import { useIsSquareAvailable } from '../../../contacts/import/useImportContacts';
import type { SheetAction } from '../../ui';

/** The import from the phone, then the one from Square if the server offers it. */
export function useImportActions(): [SheetAction] | [SheetAction, SheetAction] {
  const navigation = useNavigation();
  const phoneAction: SheetAction = {
    label: 'Import from phone',
    description: 'Pick people from your own contacts',
    icon: 'phone-portrait-outline',
    onPress: () => navigation.navigate('ImportContacts', { source: 'device' }),
  };
  const squareAction: SheetAction = {
    label: 'Import from Square',
    description: 'Pick from your customer directory',
    icon: 'card-outline',
    onPress: () => navigation.navigate('ImportContacts', { source: 'square' }),
  };
  return useIsSquareAvailable() ? [phoneAction, squareAction] : [phoneAction];
}
