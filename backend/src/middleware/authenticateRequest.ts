import type { NextFunction, Request, Response } from 'express';
import { authenticateToken } from '../services/auth/authenticateToken';
import { limitUserCalls } from './limitCalls';
import { getServiceContext } from './requestContext';

export function readBearerToken(request: Request): string {
  return /^Bearer (.+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? '';
}

export async function authenticateRequest(
  request: Request,
  response: Response,
  next: NextFunction,
): Promise<void> {
  request.userContext = await authenticateToken(
    getServiceContext(request),
    readBearerToken(request),
  );
  await limitUserCalls(request, response, next);
}
