import { MAX_IMPORT_BYTES } from '@liftline/domain';
import express, { type NextFunction, type Request, type Response } from 'express';
import { createFileError } from '../csv/fileError';
import { ApiError } from '../errors';

// Phones label CSV files with several media types, so the content decides.
const readRawBody = express.raw({ type: () => true, limit: MAX_IMPORT_BYTES });

function createSizeError(): ApiError {
  return new ApiError('PAYLOAD_TOO_LARGE', `The request body exceeds ${MAX_IMPORT_BYTES} bytes`, {
    file: `The file is larger than ${MAX_IMPORT_BYTES / 2 ** 20} MB. Split it into smaller files.`,
  });
}

/** Reads an uploaded file into `request.body` as a Buffer. Guards run before this middleware. */
export function readCsvBody(request: Request, response: Response, next: NextFunction): void {
  readRawBody(request, response, (error?: { status?: number }) => {
    if (error) {
      next(error.status === 413 ? createSizeError() : error);
    } else if (Buffer.isBuffer(request.body)) {
      next();
    } else {
      next(createFileError('No CSV file was received. Choose the file again.'));
    }
  });
}
