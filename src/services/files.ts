export interface SharedFile {
  name: string;
  mimeType: string;
  content: ArrayBuffer;
}

export interface FileService {
  /** Returns a local file as a request body or a FormData part. */
  readFile(uri: string): Promise<Blob>;
  /** Copies a temporary file to storage that the system does not purge, and returns its URI. */
  persistFile(uri: string): Promise<string>;
  /** Deletes a file that `persistFile` returned. A missing file is not an error. */
  deleteFile(uri: string): Promise<void>;
  /** Deletes every file that `persistFile` and `shareFile` wrote. */
  deleteAllFiles(): Promise<void>;
  /** Opens the share sheet, from which the owner saves or sends the file. */
  shareFile(file: SharedFile): Promise<void>;
}
