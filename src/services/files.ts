interface SharedFile {
  name: string;
  mimeType: string;
  content: ArrayBuffer;
}

export interface FileService {
  /** Returns a local file as a request body or a FormData part. */
  readFile(uri: string): Promise<Blob>;
  /** Copies a temporary file to `userId`'s storage, which the system never purges. Returns its name. */
  persistFile(uri: string, userId: string): Promise<string>;
  /** The URI of a persisted file. Store the name: iOS moves the directory when the app updates. */
  getFileUri(name: string): string;
  /** Deletes a persisted file. A missing file is not an error. */
  deleteFile(name: string): Promise<void>;
  /** Deletes the persisted files of `userId`, every shared file and every cached picture. */
  deleteAccountFiles(userId: string): Promise<void>;
  /** Opens the share sheet, from which the owner saves or sends the file. */
  shareFile(file: SharedFile): Promise<void>;
}
