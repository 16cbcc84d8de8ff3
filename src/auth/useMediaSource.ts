import { useCallback } from 'react';

import { useMediaUrl } from '../api/useMediaUrl';
import { useSessionStore } from './sessionStore';

/** A `source` for expo-image or expo-audio. */
export interface MediaSource {
  uri: string;
  headers: Record<string, string>;
  cacheKey: string;
}

/**
 * Returns a function that turns a record's media path into a source. The path's signature expires
 * within hours, so the session's token keeps a cached record's media readable.
 */
export function useMediaSource(): (path: string) => MediaSource {
  const getMediaUrl = useMediaUrl();
  const token = useSessionStore((state) => state.status === 'signedIn' && state.session.token);
  return useCallback(
    (path) => ({
      uri: getMediaUrl(path),
      headers: { Authorization: `Bearer ${token}` },
      cacheKey: path.replace(/\?.*/, ''),
    }),
    [getMediaUrl, token],
  );
}
