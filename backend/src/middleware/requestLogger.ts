import type { Request, RequestHandler, Response } from 'express';
import morgan from 'morgan';
import type { Logger } from 'winston';

/** Returns the route's pattern, such as `/incidents/:id`. The URL can hold search text. */
export function getRoutePattern(request: Request): string {
  return (request.route as { path: string } | undefined)?.path ?? '(no route)';
}

export function createRequestLogger(logger: Logger): RequestHandler {
  morgan.token<Request, Response>('route', getRoutePattern);
  return morgan(':method :route :status :response-time ms', {
    stream: { write: (line) => logger.http(line.trimEnd()) },
  });
}
