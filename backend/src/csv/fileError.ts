import { createValidationError, type ApiError } from '../errors';

/** `reason` is a sentence for the user about the file as a whole. */
export function createFileError(reason: string): ApiError {
  return createValidationError({ file: reason });
}
