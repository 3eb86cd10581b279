import type { Request } from 'express';
import type { ServiceContext, UserContext } from '../services/context';

declare module 'express-serve-static-core' {
  interface Locals {
    context: ServiceContext;
  }
  interface Request {
    userContext?: UserContext;
  }
}

export function getServiceContext(request: Request): ServiceContext {
  return request.app.locals.context;
}

export function getUserContext(request: Request): UserContext {
  if (!request.userContext) {
    throw new Error('getUserContext requires the authenticateRequest guard on the route');
  }
  return request.userContext;
}
