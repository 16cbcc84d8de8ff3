import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

import type { FileService } from '../files';

const DIRECTORY_NAME = 'account-files';

function openAccountDirectory(): Directory {
  const directory = new Directory(Paths.document, DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return directory;
}

export const nativeFiles: FileService = {
  readFile: async (uri) => new File(uri),

  async persistFile(uri) {
    const source = new File(uri);
    const copy = new File(openAccountDirectory(), `${randomUUID()}${source.extension}`);
    await source.copy(copy);
    return copy.name;
  },

  getFileUri: (name) => new File(Paths.document, DIRECTORY_NAME, name).uri,

  async deleteFile(name) {
    const file = new File(openAccountDirectory(), name);
    if (file.exists) {
      file.delete();
    }
  },

  async deleteAllFiles() {
    openAccountDirectory().delete();
    await Image.clearDiskCache();
  },

  async shareFile({ name, mimeType, content }) {
    const file = new File(openAccountDirectory(), name);
    file.create({ overwrite: true });
    file.write(new Uint8Array(content));
    await shareAsync(file.uri, { mimeType });
  },
};
