import type { ErrorCode, FieldErrors } from '@liftline/domain';

/** A failure that the API reports to its caller with `code`. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fields?: FieldErrors,
    /** The headers of an imported file, from which the caller can choose columns. */
    readonly headers?: string[],
  ) {
    super(message);
  }
}

export class RateLimitError extends ApiError {
  constructor(readonly retryAfterSeconds: number) {
    super('RATE_LIMITED', `Too many attempts; retry after ${retryAfterSeconds} seconds`);
  }
}

export function createValidationError(fields: FieldErrors, headers?: string[]): ApiError {
  return new ApiError(
    'VALIDATION_FAILED',
    `Validation failed for ${Object.keys(fields).join(', ')}`,
    fields,
    headers,
  );
}

export function createNotFoundError(recordType: string, recordId: string): ApiError {
  return new ApiError('NOT_FOUND', `${recordType} ${recordId} was not found`);
}

/** A failure that the operator must fix. Its message is printed without a stack trace. */
export class StartupError extends Error {}
