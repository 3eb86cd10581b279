import type { Session } from '@liftline/domain';
import { createClient } from '../api';
import type { CallerName, Parties } from './callers';

type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

interface RequestParts {
  /** The record under test. It replaces `:id` in the path. */
  id?: string;
  query?: object;
  body?: object | string;
  contentType?: string;
}

/** A signed-in caller in neither `allowed` nor `notFound` gets 403, and a signed-out one 401. */
export interface AccessRow {
  route: `${Uppercase<HttpMethod>} /${string}`;
  /** Tells apart the rows of a route whose access depends on the request. */
  variant?: string;
  /** Creates the records that the request needs, owned by `parties`. */
  prepareRequest?: (parties: Parties, caller: Session) => RequestParts | Promise<RequestParts>;
  allowed: readonly CallerName[];
  successStatus: number;
  notFound?: readonly CallerName[];
  /** For a list: the callers whose response contains the record under test. */
  listedFor?: readonly CallerName[];
}

export function getExpectedStatus(row: AccessRow, callerName: CallerName): number {
  if (row.allowed.includes(callerName)) {
    return row.successStatus;
  }
  if (callerName === 'signedOut') {
    return 401;
  }
  return row.notFound?.includes(callerName) ? 404 : 403;
}

export function sendRowRequest(row: AccessRow, parts: RequestParts = {}, session?: Session) {
  const [method, pathPattern] = row.route.toLowerCase().split(' ') as [HttpMethod, string];
  const { id = '', query = {}, body, contentType = 'json' } = parts;
  const request = createClient(session)[method](pathPattern.replace(':id', id));
  return request.query(query).type(contentType).send(body);
}
