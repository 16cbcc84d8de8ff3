export interface SharedFile {
  name: string;
  mimeType: string;
  content: ArrayBuffer;
}

export interface FileService {
  /** Returns a local file as a request body or a FormData part. */
  readFile(uri: string): Promise<Blob>;
  /** Copies a temporary file to storage that the system does not purge, and returns its name. */
  persistFile(uri: string): Promise<string>;
  /** The URI of a persisted file. Store the name: iOS moves the directory when the app updates. */
  getFileUri(name: string): string;
  /** Deletes a persisted file. A missing file is not an error. */
  deleteFile(name: string): Promise<void>;
  /** Deletes every file that `persistFile` and `shareFile` wrote, and every cached picture. */
  deleteAllFiles(): Promise<void>;
  /** Opens the share sheet, from which the owner saves or sends the file. */
  shareFile(file: SharedFile): Promise<void>;
}
