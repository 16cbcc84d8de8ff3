import { BlockedNumbersScreen } from '../screens/contacts/BlockedNumbersScreen';
import { ContactFormScreen } from '../screens/contacts/ContactFormScreen';
import { ContactSheetScreen } from '../screens/contacts/ContactSheetScreen';
import { ImportContactsScreen } from '../screens/contacts/ImportContactsScreen';
import { LabelsScreen } from '../screens/contacts/LabelsScreen';
import { getModalOptions } from './transitions';

export const contactScreens = {
  ContactSheet: ContactSheetScreen,
  ContactForm: { screen: ContactFormScreen, options: getModalOptions },
  ImportContacts: { screen: ImportContactsScreen, options: getModalOptions },
  Labels: LabelsScreen,
  BlockedNumbers: BlockedNumbersScreen,
} as const;
