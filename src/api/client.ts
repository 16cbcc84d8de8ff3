import createClient, { type Client } from 'openapi-fetch';

import { setServerReachable, trackResponseTime } from './connection';
import { ApiError, NetworkError } from './errors';
import type { paths } from './schema';
import type { ServerTransport } from './transport';

const READ_TIMEOUT_MS = 20_000;
/** Long enough to upload a 5 MB picture over a weak connection. */
const WRITE_TIMEOUT_MS = 90_000;

/** Every method rejects with `ApiError` or `NetworkError` unless the status is 2xx. */
export type ApiClient = Client<paths>;

interface ApiClientOptions {
  token?: string;
  onUnauthorized?: () => void;
}

type HttpTransport = Pick<ServerTransport, 'fetch'>;

async function fetchWithTimeout(transport: HttpTransport, request: Request): Promise<Response> {
  const isRead = request.method === 'GET';
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, isRead ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS);
  request.signal.addEventListener('abort', abortRequest);
  try {
    const pendingResponse = transport.fetch(request, { signal: controller.signal });
    const response = await (isRead ? trackResponseTime(pendingResponse) : pendingResponse);
    setServerReachable(true);
    return response;
  } catch (error) {
    if (!request.signal.aborted) {
      setServerReachable(false);
    }
    throw new NetworkError(error);
  } finally {
    clearTimeout(timer);
  }
}

/** Sends `request` with a timeout. Rejects with `ApiError` or `NetworkError` unless it gets a 2xx. */
export async function sendRequest(
  transport: HttpTransport,
  request: Request,
  onUnauthorized?: () => void,
): Promise<Response> {
  const response = await fetchWithTimeout(transport, request);
  if (response.status === 401) {
    onUnauthorized?.();
  }
  if (!response.ok) {
    // A proxy's error page is not JSON.
    throw new ApiError(response.status, await response.json().catch(() => undefined));
  }
  return response;
}

export function createApiClient(
  transport: ServerTransport,
  { token, onUnauthorized }: ApiClientOptions = {},
): ApiClient {
  return createClient<paths>({
    baseUrl: transport.url,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    fetch: (request) => sendRequest(transport, request, onUnauthorized),
  });
}

/** Resolves to the response body: `const account = await getData(api.GET('/account'))`. */
export async function getData<Data>(request: Promise<{ data?: Data }>): Promise<Data> {
  // openapi-fetch leaves `data` undefined for an error status, on which this client has rejected.
  return (await request).data as Data;
}
