import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileService } from '../files';

function openAccountDirectory(): Directory {
  const directory = new Directory(Paths.document, 'account-files');
  directory.create({ idempotent: true });
  return directory;
}

export const nativeFiles: FileService = {
  readFile: async (uri) => new File(uri),

  async persistFile(uri) {
    const source = new File(uri);
    const copy = new File(openAccountDirectory(), `${randomUUID()}${source.extension}`);
    await source.copy(copy);
    return copy.uri;
  },

  async deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) {
      file.delete();
    }
  },

  deleteAllFiles: async () => openAccountDirectory().delete(),

  async shareFile({ name, mimeType, content }) {
    const file = new File(openAccountDirectory(), name);
    file.create({ overwrite: true });
    file.write(new Uint8Array(content));
    await shareAsync(file.uri, { mimeType });
  },
};
