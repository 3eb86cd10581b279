import { Router } from 'express';
import { getTransportCompanies } from '../controllers/organizationController';
import { authenticateRequest } from '../middleware/authenticateRequest';

export const organizationRouter = Router().get(
  '/transport-companies',
  authenticateRequest,
  getTransportCompanies,
);
