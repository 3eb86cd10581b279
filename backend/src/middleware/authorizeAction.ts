import type { Action } from '@liftline/domain';
import type { RequestHandler } from 'express';
import { requirePermission } from '../services/auth/requirePermission';
import { getUserContext } from './requestContext';

export function authorizeAction(action: Action): RequestHandler {
  return (request, _response, next) => {
    requirePermission(getUserContext(request).actor, action);
    next();
  };
}
