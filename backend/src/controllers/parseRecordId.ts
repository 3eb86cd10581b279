import { idSchema } from '@liftline/domain';
import type { Request } from 'express';
import { ApiError } from '../errors';

/** Returns the `:id` path parameter. A value that is not a UUID names no record. */
export function parseRecordId(request: Request): string {
  const result = idSchema.safeParse(request.params.id);
  if (!result.success) {
    throw new ApiError('NOT_FOUND', 'The path parameter id is not a UUID');
  }
  return result.data;
}
