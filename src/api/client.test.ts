import { act, renderHook } from '@testing-library/react-native';

import { createApiClient, getData } from './client';
import { setServerReachable, useConnectionStatus } from './connection';
import { NetworkError } from './errors';
import { getErrorText } from './errorTexts';
import type { ServerTransport } from './transport';

function createTestClient(fetch: ServerTransport['fetch'], onUnauthorized?: () => void) {
  const transport = { url: 'http://localhost', fetch, connectEvents: jest.fn() };
  return createApiClient(transport, { token: 'secret', onUnauthorized });
}

const waitUntilAborted: ServerTransport['fetch'] = (_request, { signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', reject));

beforeEach(() => setServerReachable(true));
afterEach(() => jest.useRealTimers());

test('a request carries the bearer token', async () => {
  const api = createTestClient(async ({ headers }) => Response.json(headers.get('Authorization')));

  expect(await getData(api.GET('/account'))).toBe('Bearer secret');
});

test('an error status rejects with the code of the response', async () => {
  const api = createTestClient(async () =>
    Response.json({ code: 'rate_limited', message: '' }, { status: 429 }),
  );

  await expect(api.GET('/account')).rejects.toMatchObject({ status: 429, code: 'rate_limited' });
});

test('the error page of a proxy gets the default text', async () => {
  const api = createTestClient(async () => new Response('<h1>Bad Gateway</h1>', { status: 502 }));

  expect(await api.GET('/account').catch(getErrorText)).toBe(
    'Something went wrong. Please try again.',
  );
});

test('a 401 is reported', async () => {
  const onUnauthorized = jest.fn();
  const api = createTestClient(async () => new Response(null, { status: 401 }), onUnauthorized);

  await Promise.allSettled([api.GET('/account')]);

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('a read without a response times out', async () => {
  jest.useFakeTimers();
  const request = createTestClient(waitUntilAborted).GET('/account');

  jest.advanceTimersByTime(20_000);

  await expect(request).rejects.toBeInstanceOf(NetworkError);
});

test('a response whose body stalls times out', async () => {
  jest.useFakeTimers();
  const response = Response.json({});
  jest.spyOn(response, 'text').mockReturnValue(new Promise(() => {}));
  const result = createTestClient(async () => response)
    .GET('/account')
    .catch((error) => error);

  await jest.advanceTimersByTimeAsync(20_000);

  expect(await result).toBeInstanceOf(NetworkError);
});

test('a response whose body breaks off is a network error', async () => {
  const response = Response.json({});
  jest.spyOn(response, 'text').mockRejectedValue(new TypeError('connection reset'));

  await expect(createTestClient(async () => response).GET('/account')).rejects.toBeInstanceOf(
    NetworkError,
  );
});

test('a read that takes 4 seconds makes the connection slow', async () => {
  jest.useFakeTimers();
  const { result } = renderHook(useConnectionStatus);
  const api = createTestClient(
    () => new Promise((resolve) => setTimeout(() => resolve(Response.json({})), 5000)),
  );

  api.GET('/account');
  await act(() => jest.advanceTimersByTimeAsync(4000));
  expect(result.current).toBe('slow');

  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(result.current).toBe('online');
});

test('a request without a response makes the server unreachable', async () => {
  const api = createTestClient(() => Promise.reject(new TypeError('Network request failed')));

  await Promise.allSettled([api.GET('/account')]);

  expect(renderHook(useConnectionStatus).result.current).toBe('unreachable');
});

test('a cancelled request does not make the server unreachable', async () => {
  const controller = new AbortController();
  const request = createTestClient(waitUntilAborted).GET('/account', { signal: controller.signal });

  controller.abort();
  await Promise.allSettled([request]);

  expect(renderHook(useConnectionStatus).result.current).toBe('online');
});
