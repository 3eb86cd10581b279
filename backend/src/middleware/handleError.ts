import { HTTP_STATUS_BY_ERROR_CODE, type ErrorResponse, type FieldErrors } from '@liftline/domain';
import type { NextFunction, Request, Response } from 'express';
import { ZodError } from 'zod';
import { describeError } from '../config/logger';
import { isDatabaseUnavailable } from '../db/databaseErrors';
import { ApiError, createValidationError, RateLimitError } from '../errors';
import { getServiceContext } from './requestContext';
import { getRoutePattern } from './requestLogger';

function collectFieldErrors(error: ZodError): FieldErrors {
  const fields: FieldErrors = {};
  for (const issue of error.issues) {
    fields[issue.path.join('.') || 'body'] ??= issue.message;
  }
  return fields;
}

/** Express and its body parsers mark an error in the request with a 4xx `status`. */
function isClientHttpError(error: unknown): error is Error & { status: number; limit?: number } {
  return (
    error instanceof Error &&
    'status' in error &&
    typeof error.status === 'number' &&
    error.status < 500
  );
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof ZodError) {
    return createValidationError(collectFieldErrors(error));
  }
  if (isClientHttpError(error)) {
    return error.status === 413
      ? new ApiError('PAYLOAD_TOO_LARGE', `The request body exceeds ${error.limit} bytes`)
      : new ApiError('VALIDATION_FAILED', `The request is malformed: ${error.message}`);
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError('SERVICE_UNAVAILABLE', 'The database is unavailable');
  }
  return new ApiError('INTERNAL_ERROR', 'The server failed to process the request');
}

export function handleUnknownRoute(request: Request): never {
  throw new ApiError('NOT_FOUND', `No route matches ${request.method} ${request.path}`);
}

export function handleError(
  error: unknown,
  request: Request,
  response: Response<ErrorResponse>,
  _next: NextFunction,
): void {
  const { code, message, fields, headers } = convertToApiError(error);
  const httpStatus = HTTP_STATUS_BY_ERROR_CODE[code];
  if (httpStatus >= 500) {
    getServiceContext(request).logger.error('Request failed', {
      route: `${request.method} ${getRoutePattern(request)}`,
      ...describeError(error),
    });
  }
  if (error instanceof RateLimitError) {
    response.set('Retry-After', String(error.retryAfterSeconds));
  }
  response.status(httpStatus).json({ error: { code, message, fields, headers } });
}
