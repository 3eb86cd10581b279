import type { ErrorCode, ErrorResponse } from '@liftline/domain';

/** `TIMEOUT` and `NETWORK_ERROR` stand for a call that got no response. */
export type ApiErrorCode = ErrorCode | 'TIMEOUT' | 'NETWORK_ERROR';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly details: Partial<ErrorResponse['error']> = {},
  ) {
    super(`API call failed with code ${code}`);
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True when the server may or may not have carried out the call. */
export function isUnconfirmed(error: unknown): boolean {
  return hasErrorCode(error, 'TIMEOUT', 'NETWORK_ERROR', 'SERVICE_UNAVAILABLE', 'INTERNAL_ERROR');
}

export function getErrorDetails(error: unknown): ApiError['details'] {
  return error instanceof ApiError ? error.details : {};
}
