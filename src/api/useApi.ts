import { createContext } from 'react';

import { useRequiredContext } from '../lib/useRequiredContext';
import type { ApiClient } from './client';

export const ApiContext = createContext<ApiClient | null>(null);

/** Returns the typed client of the current session. Its identity is stable until sign-out. */
export function useApi(): ApiClient {
  return useRequiredContext(ApiContext, 'ApiContext');
}
