import { useMutation } from '@tanstack/react-query';

import { sendRequest } from '../api/client';
import { useMediaSource } from '../auth/useMediaSource';
import { useServices } from '../services/useServices';

export interface SharedMedia {
  /** A record's media path. */
  path: string;
  name: string;
  mimeType: string;
}

/** Downloads a media file and opens the share sheet with it. */
export function useShareMedia() {
  const { transport, files } = useServices();
  const getMediaSource = useMediaSource();
  return useMutation({
    async mutationFn({ path, name, mimeType }: SharedMedia) {
      const { uri, headers } = getMediaSource(path);
      const response = await sendRequest(transport, new Request(uri, { headers }));
      await files.shareFile({ name, mimeType, content: await response.arrayBuffer() });
    },
  });
}
