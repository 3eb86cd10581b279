import { pageQuerySchema } from '@liftline/domain';
import type { Request, Response } from 'express';
import { getUserContext } from '../middleware/requestContext';
import { listTransportCompanies } from '../services/organizations/listTransportCompanies';

export async function getTransportCompanies(request: Request, response: Response) {
  const pageQuery = pageQuerySchema.parse(request.query);
  response.json(await listTransportCompanies(getUserContext(request), pageQuery));
}
