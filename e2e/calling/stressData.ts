import type { ApiClient } from '../../src/api/client';

export const LONG_NAME_NUMBER = '+14155550161';
export const ARABIC_NAME_NUMBER = '+14155550162';
export const LONG_TEXT = 'The boiler in the basement is knocking again. 🔧 '.repeat(33).trim();

const MAX_LABEL_COUNT = 50;

/** Saves a muted VIP with a long name, a long note and every label, and a contact in Arabic. */
export async function createStressContacts(api: ApiClient) {
  const labelIds = await Promise.all(
    Array.from({ length: MAX_LABEL_COUNT }, async (_, index) => {
      const body = { name: `Quarterly maintenance plan ${index + 1}`, color: '#0E9888' };
      return (await api.POST('/labels', { body })).data?.id ?? '';
    }),
  );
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
