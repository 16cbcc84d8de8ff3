import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

import { nativeFiles } from './files';

jest.mock('expo-sharing');

const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);

async function persistPicture() {
  const temporaryFile = new File(Paths.cache, 'picture.jpg');
  temporaryFile.write('pixels');
  const name = await nativeFiles.persistFile(temporaryFile.uri, 'user-1');
  temporaryFile.delete();
  return name;
}

test('a persisted file outlives its temporary source', async () => {
  const name = await persistPicture();

  expect(await (await nativeFiles.readFile(nativeFiles.getFileUri(name))).text()).toBe('pixels');
});

test('deleting a file twice is not an error', async () => {
  const name = await persistPicture();

  await nativeFiles.deleteFile(name);
  await nativeFiles.deleteFile(name);

  expect(new File(nativeFiles.getFileUri(name)).exists).toBe(false);
});

test('deleteAccountFiles removes the persisted files of its account', async () => {
  const name = await persistPicture();

  await nativeFiles.deleteAccountFiles('user-1');

  expect(new File(nativeFiles.getFileUri(name)).exists).toBe(false);
});

test('deleteAccountFiles keeps the persisted files of another account', async () => {
  const name = await persistPicture();

  await nativeFiles.deleteAccountFiles('user-2');

  expect(new File(nativeFiles.getFileUri(name)).exists).toBe(true);
});

test('deleteAccountFiles removes downloaded pictures', async () => {
  await nativeFiles.deleteAccountFiles('user-1');

  expect(clearDiskCache).toHaveBeenCalled();
});

test('a shared file keeps its name and type', async () => {
  await nativeFiles.shareFile({
    name: 'calls.csv',
    mimeType: 'text/csv',
    content: new ArrayBuffer(4),
  });

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/calls\.csv$/), {
    mimeType: 'text/csv',
  });
});
