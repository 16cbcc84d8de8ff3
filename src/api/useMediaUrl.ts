import { useCallback } from 'react';

import { useServices } from '../services/useServices';

/** Returns a function that turns a record's signed media path into a URL that needs no header. */
export function useMediaUrl(): (path: string) => string {
  const { transport } = useServices();
  return useCallback((path) => `${transport.url}${path}`, [transport]);
}
