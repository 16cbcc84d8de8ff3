import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

import type { FileService } from '../files';

const PERSISTED_DIRECTORY_NAME = 'account-files';
const SHARED_DIRECTORY_NAME = 'shared-files';

function openDirectory(...names: string[]): Directory {
  const directory = new Directory(Paths.document, ...names);
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

function getPersistedFile(name: string): File {
  return new File(Paths.document, PERSISTED_DIRECTORY_NAME, name);
}

export const nativeFiles: FileService = {
  readFile: async (uri) => new File(uri),

  async persistFile(uri, userId) {
    const source = new File(uri);
    const directory = openDirectory(PERSISTED_DIRECTORY_NAME, userId);
    const copy = new File(directory, `${randomUUID()}${source.extension}`);
    await source.copy(copy);
    return `${userId}/${copy.name}`;
  },

  getFileUri: (name) => getPersistedFile(name).uri,

  async deleteFile(name) {
    const file = getPersistedFile(name);
    if (file.exists) {
      file.delete();
    }
  },

  async deleteAccountFiles(userId) {
    openDirectory(PERSISTED_DIRECTORY_NAME, userId).delete();
    openDirectory(SHARED_DIRECTORY_NAME).delete();
    await Image.clearDiskCache();
  },

  async shareFile({ name, mimeType, content }) {
    const file = new File(openDirectory(SHARED_DIRECTORY_NAME), name);
    file.create({ overwrite: true });
    file.write(new Uint8Array(content));
    await shareAsync(file.uri, { mimeType });
  },
};
