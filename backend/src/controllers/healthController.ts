import type { Request, Response } from 'express';
import { getServiceContext } from '../middleware/requestContext';
import { checkHealth } from '../services/health/checkHealth';

export async function getHealth(request: Request, response: Response) {
  await checkHealth(getServiceContext(request));
  response.status(204).end();
}
