import { BlockedNumbersScreen } from '../screens/contacts/BlockedNumbersScreen';
import { ContactFormScreen } from '../screens/contacts/ContactFormScreen';
import { ContactSheetScreen } from '../screens/contacts/ContactSheetScreen';
import { ImportContactsScreen } from '../screens/contacts/ImportContactsScreen';
import { LabelsScreen } from '../screens/contacts/LabelsScreen';

export const contactScreens = {
  ContactSheet: ContactSheetScreen,
  ContactForm: { screen: ContactFormScreen, options: { animation: 'slide_from_bottom' } },
  ImportContacts: { screen: ImportContactsScreen, options: { animation: 'slide_from_bottom' } },
  Labels: LabelsScreen,
  BlockedNumbers: BlockedNumbersScreen,
} as const;
