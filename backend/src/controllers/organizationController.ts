import { organizationUpdateSchema, pageQuerySchema } from '@liftline/domain';
import type { Request, Response } from 'express';
import { getUserContext } from '../middleware/requestContext';
import { listTransportCompanies } from '../services/organizations/listTransportCompanies';
import { listLinkedOrganizations } from '../services/organizations/organizationLinks';
import { updateOrganization } from '../services/organizations/updateOrganization';

export async function getTransportCompanies(request: Request, response: Response) {
  const pageQuery = pageQuerySchema.parse(request.query);
  response.json(await listTransportCompanies(getUserContext(request), pageQuery));
}

export async function patchOrganization(request: Request, response: Response) {
  const update = organizationUpdateSchema.parse(request.body);
  response.json(await updateOrganization(getUserContext(request), update));
}

export async function getOrganizationLinks(request: Request, response: Response) {
  const pageQuery = pageQuerySchema.parse(request.query);
  response.json(await listLinkedOrganizations(getUserContext(request), pageQuery));
}
