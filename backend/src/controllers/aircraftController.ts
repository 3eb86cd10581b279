import { pageQuerySchema } from '@liftline/domain';
import type { Request, Response } from 'express';
import { getUserContext } from '../middleware/requestContext';
import { listAircraft } from '../services/aircraft/listAircraft';

export async function getAircraft(request: Request, response: Response) {
  response.json(await listAircraft(getUserContext(request), pageQuerySchema.parse(request.query)));
}
