import { useCallback } from 'react';

import { sendRequest } from '../api/client';
import type { paths } from '../api/schema';
import type { ServerTransport } from '../api/transport';
import { useMediaSource } from '../auth/useMediaSource';
import { useServices } from '../services/useServices';
import { ImageError, type LocalImage } from './localImages';
import type { Attachment } from './models';

const UPLOAD_PATH: keyof paths = '/attachments';

type UploadImage = (
  image: LocalImage,
  onProgress: (progress: number) => void,
) => Promise<Attachment>;

/** Returns a function that uploads an image. It rejects like an API call, or with `ImageError`. */
export function useUploadImage(): UploadImage {
  const { files, uploads } = useServices();
  const getMediaSource = useMediaSource();

  return useCallback(
    async ({ fileName }, onProgress) => {
      const fileUri = files.getFileUri(fileName);
      // The upload of a missing file would fail like a lost connection, and be repeated.
      if (!(await files.readFile(fileUri)).size) {
        throw new ImageError('invalid_image');
      }
      const { uri: url, headers } = getMediaSource(UPLOAD_PATH);
      const postFile: ServerTransport['fetch'] = async (_request, { signal }) => {
        const { status, body } = await uploads.uploadFile({
          url,
          headers,
          fileUri,
          fieldName: 'file',
          mimeType: 'image/jpeg',
          signal,
          onProgress,
        });
        return new Response(body, { status, headers: { 'Content-Type': 'application/json' } });
      };
      return (await sendRequest({ fetch: postFile }, new Request(url, { method: 'POST' }))).json();
    },
    [files, uploads, getMediaSource],
  );
}
