import { queryOptions, type QueryClient } from '@tanstack/react-query';

import { getData, type ApiClient } from '../api/client';
import type { CallIdentity } from './activeCall';

/** TURN credentials are valid for calls that start within two hours. */
const ICE_SERVERS_STALE_TIME_MS = 60 * 60 * 1000;

export function getIceServersQueryOptions(api: ApiClient) {
  return queryOptions({
    queryKey: ['iceServers'],
    queryFn: async () => (await getData(api.GET('/calls/ice-servers'))).iceServers,
    staleTime: ICE_SERVERS_STALE_TIME_MS,
    networkMode: 'always',
    // TanStack Query pauses a retry in the background, which would stall a lock-screen answer.
    retry: false,
    refetchOnWindowFocus: true,
    meta: { persist: false },
  });
}

/** The first request after the phone wakes can fail on a connection that closed during the sleep. */
function retryOnce<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  return sendRequest().catch(() => sendRequest());
}

export type CallRequests = ReturnType<typeof createCallRequests>;

/** The requests that control a live call. */
export function createCallRequests(api: ApiClient, queryClient: QueryClient) {
  const buildParams = (id: string) => ({ params: { path: { id } } });
  return {
    getIceServers: () => retryOnce(() => queryClient.fetchQuery(getIceServersQueryOptions(api))),
    getCall: (id: string) => retryOnce(() => getData(api.GET('/calls/{id}', buildParams(id)))),
    listLiveCalls: async () => (await getData(api.GET('/calls/live'))).items,
    /** Answers an inbound call or places an outbound one. */
    connectCall: ({ id, direction, remoteNumber }: CallIdentity, offer: string) =>
      direction === 'in'
        ? getData(api.POST('/calls/{id}/answer', { ...buildParams(id), body: { offer } }))
        : getData(api.POST('/calls', { body: { id, remoteNumber, offer } })),
    reconnectCall: (id: string, offer: string, signal: AbortSignal) =>
      getData(api.POST('/calls/{id}/reconnect', { ...buildParams(id), body: { offer }, signal })),
    declineCall: (id: string) => retryOnce(() => api.POST('/calls/{id}/decline', buildParams(id))),
    hangUpCall: (id: string) => retryOnce(() => api.POST('/calls/{id}/hang-up', buildParams(id))),
    sendDigits: (id: string, digits: string) =>
      api.POST('/calls/{id}/digits', { ...buildParams(id), body: { digits } }),
  };
}
