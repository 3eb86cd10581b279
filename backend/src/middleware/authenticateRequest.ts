import type { NextFunction, Request, Response } from 'express';
import { authenticateToken } from '../services/auth/authenticateToken';
import { getServiceContext } from './requestContext';

function readBearerToken(request: Request): string {
  return /^Bearer (.+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? '';
}

export async function authenticateRequest(
  request: Request,
  _response: Response,
  next: NextFunction,
): Promise<void> {
  request.userContext = await authenticateToken(
    getServiceContext(request),
    readBearerToken(request),
  );
  next();
}
