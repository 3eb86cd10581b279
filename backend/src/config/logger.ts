import winston, { type Logger } from 'winston';
import type { ServerSettings } from './settings';

export function createLogger(level: ServerSettings['LOG_LEVEL']): Logger {
  return winston.createLogger({
    level,
    silent: level === 'silent',
    format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
    transports: [new winston.transports.Console()],
  });
}

/**
 * Returns the parts of an error that are safe to log. The message is left out, because pg, Knex
 * and the JSON parser quote request values in it.
 */
export function describeError(error: unknown) {
  if (!(error instanceof Error)) {
    return { errorName: typeof error };
  }
  return {
    errorName: error.constructor.name,
    errorCode: 'code' in error ? error.code : undefined,
    stackFrames: error.stack?.match(/(?<=^ {4}at ).+:\d+:\d+\)?$/gm),
  };
}
