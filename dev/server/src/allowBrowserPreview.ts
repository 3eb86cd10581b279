import type { ApiServer } from '@liftline/backend/server';

const CORS_HEADERS = new Map([
  ['Access-Control-Allow-Origin', '*'],
  ['Access-Control-Allow-Methods', '*'],
  ['Access-Control-Allow-Headers', 'Authorization, Content-Type'],
  ['Access-Control-Max-Age', '7200'],
]);

/** Adds the CORS headers that a browser needs and a phone does not. */
export function allowBrowserPreview({ httpServer }: ApiServer): void {
  httpServer.prependListener('request', (_request, response) => response.setHeaders(CORS_HEADERS));
}
