import type { FileService } from '../../src/services/files';

async function readFile(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function encodeDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** A persisted file's name is its data URL, which survives a reload and leaves nothing to delete. */
export const previewFiles: FileService = {
  readFile,
  persistFile: async (uri) => encodeDataUrl(await readFile(uri)),
  getFileUri: (name) => name,
  deleteFile: async () => {},
  deleteAccountFiles: async () => {},
  async shareFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
