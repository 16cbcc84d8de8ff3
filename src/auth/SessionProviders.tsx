import { QueryClientProvider, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type PropsWithChildren } from 'react';

import { createApiClient } from '../api/client';
import { createPersistOptions } from '../api/queryCache';
import { createQueryClient } from '../api/queryClient';
import { ApiContext } from '../api/useApi';
import type { Session } from '../services/tokenStorage';
import { useServices } from '../services/useServices';
import { expireSession } from './sessionStore';

/** Provides an API client without a token, and a cache that is not persisted. */
export function SignedOutProvider({ children }: PropsWithChildren) {
  const { transport } = useServices();
  const [api] = useState(() => createApiClient(transport));
  const [queryClient] = useState(createQueryClient);

  return (
    <ApiContext value={api}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ApiContext>
  );
}

function RestoredCacheGate({ children }: PropsWithChildren) {
  return useIsRestoring() ? null : children;
}

/** Provides the API client and the persisted cache of `session`. Key it by the session's token. */
export function SignedInProvider({ session, children }: PropsWithChildren<{ session: Session }>) {
  const services = useServices();
  const [api] = useState(() =>
    createApiClient(services.transport, {
      token: session.token,
      onUnauthorized: () => expireSession(services, session),
    }),
  );
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(queryClient));

  return (
    <ApiContext value={api}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <RestoredCacheGate>{children}</RestoredCacheGate>
      </PersistQueryClientProvider>
    </ApiContext>
  );
}
