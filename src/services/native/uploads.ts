import { File, UploadType } from 'expo-file-system';

import type { UploadService } from '../uploads';

export const nativeUploads: UploadService = {
  uploadFile: ({ url, fileUri, onProgress, ...options }) =>
    new File(fileUri).upload(url, {
      ...options,
      uploadType: UploadType.MULTIPART,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    }),
};
