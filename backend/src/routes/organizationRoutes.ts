import { Router } from 'express';
import {
  getOrganizationLinks,
  getTransportCompanies,
  patchOrganization,
} from '../controllers/organizationController';
import { authenticateRequest } from '../middleware/authenticateRequest';
import { authorizeAction } from '../middleware/authorizeAction';

const administratorGuards = [authenticateRequest, authorizeAction('manageOrganization')];

export const organizationRouter = Router()
  .get('/transport-companies', authenticateRequest, getTransportCompanies)
  .patch('/organization', administratorGuards, patchOrganization)
  .get('/organization/links', administratorGuards, getOrganizationLinks);
