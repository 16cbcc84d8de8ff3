import createClient, { type Client } from 'openapi-fetch';

import { setServerReachable, trackResponseTime } from './connection';
import { ApiError, NetworkError } from './errors';
import type { paths } from './schema';
import type { ServerTransport } from './transport';

const DEFAULT_TIMEOUT_MS = 20_000;
/** Long enough to transfer a 5 MB picture over a weak connection. */
const TRANSFER_TIMEOUT_MS = 90_000;

/** Every method rejects with `ApiError` or `NetworkError` unless the status is 2xx. */
export type ApiClient = Client<paths>;

interface ApiClientOptions {
  token?: string;
  onUnauthorized?: () => void;
}

type HttpTransport = Pick<ServerTransport, 'fetch'>;

/** Aborts `controller` and rejects when `promise` is still pending after `timeoutMs`. */
function applyTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
  controller: AbortController,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      controller.abort();
      reject(new Error(`request exceeded its timeout of ${timeoutMs} ms`));
    }, timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Returns a copy of `response` whose body is in memory, so that reading it cannot stall or fail. */
async function bufferResponse(response: Response, controller: AbortController): Promise<Response> {
  const { status, headers } = response;
  if (status === 204) {
    return response;
  }
  // React Native's Response does not decode an ArrayBuffer as UTF-8, so JSON stays a string.
  const body = headers.get('Content-Type')?.includes('json')
    ? await applyTimeout(response.text(), DEFAULT_TIMEOUT_MS, controller)
    : await applyTimeout(response.arrayBuffer(), TRANSFER_TIMEOUT_MS, controller);
  return new Response(body, { status, headers });
}

async function fetchWithTimeout(transport: HttpTransport, request: Request): Promise<Response> {
  const controller = new AbortController();
  request.signal.addEventListener('abort', () => controller.abort());
  try {
    const pendingResponse = transport.fetch(request, { signal: controller.signal });
    const streamingResponse = await (request.method === 'GET'
      ? trackResponseTime(applyTimeout(pendingResponse, DEFAULT_TIMEOUT_MS, controller))
      : applyTimeout(pendingResponse, TRANSFER_TIMEOUT_MS, controller));
    const response = await bufferResponse(streamingResponse, controller);
    setServerReachable(true);
    return response;
  } catch (error) {
    if (!request.signal.aborted) {
      setServerReachable(false);
    }
    throw new NetworkError(error);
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
