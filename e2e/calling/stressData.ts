import type { ApiClient } from '../../src/api/client';
import { createMaximumLabels } from '../contacts/records';

export const LONG_NAME_NUMBER = '+14155550161';
export const ARABIC_NAME_NUMBER = '+14155550162';
export const LONG_TEXT = 'The boiler in the basement is knocking again. 🔧 '.repeat(33).trim();

/** Saves a muted VIP with a long name, a long note and every label, and a contact in Arabic. */
export async function createStressContacts(api: ApiClient) {
  const labelIds = await createMaximumLabels(api);
  await api.POST('/contacts', {
    body: {
      name: 'Maximiliana Featherstonehaugh-Wolfeschlegelstein 🌸 Property Management',
      phones: [LONG_NAME_NUMBER],
      notes: LONG_TEXT,
      vip: true,
      muted: true,
      labelIds,
    },
  });
  await api.POST('/contacts', {
    body: { name: 'عبد الرحمن بن خالد الهاشمي', phones: [ARABIC_NAME_NUMBER] },
  });
}
