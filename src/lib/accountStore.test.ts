import { createAccountStore, eraseAccountStorage, loadAccountStores } from './accountStore';

const useDraftStore = createAccountStore('draft', { text: '' });

async function saveDraft(userId: string, text: string) {
  await loadAccountStores(userId);
  await useDraftStore.setState({ text });
  await loadAccountStores(null);
}

async function readDraft(userId: string) {
  await loadAccountStores(userId);
  return useDraftStore.getState().text;
}

test('state returns when the same account signs in again', async () => {
  await saveDraft('first', 'On my way');

  expect(await readDraft('first')).toBe('On my way');
});

test('another account starts from the initial state', async () => {
  await saveDraft('first', 'On my way');

  expect(await readDraft('second')).toBe('');
});

test('an erased account starts from the initial state', async () => {
  await saveDraft('first', 'On my way');

  await eraseAccountStorage('first');

  expect(await readDraft('first')).toBe('');
});

test('erasing one account keeps another', async () => {
  await saveDraft('first', 'On my way');

  await eraseAccountStorage('second');

  expect(await readDraft('first')).toBe('On my way');
});
