import type { Schemas } from './types';

export type ErrorCode = Schemas['ErrorCode'];

/** The server answered with an error status. `code` is absent when a proxy answered instead. */
export class ApiError extends Error {
  readonly code?: ErrorCode;

  constructor(
    readonly status: number,
    readonly body?: Schemas['ApiError'],
  ) {
    super(body?.message ?? `request failed with status ${status}`);
    this.name = 'ApiError';
    this.code = body?.code;
  }
}

/** No complete response arrived, so the server may or may not have handled the request. */
export class NetworkError extends Error {
  constructor(cause: unknown) {
    super('request received no complete response', { cause });
    this.name = 'NetworkError';
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** True when repeating the same request later can succeed. */
export function isTransientError(error: unknown): boolean {
  return error instanceof NetworkError || (error instanceof ApiError && error.status >= 500);
}
