import { Router } from 'express';
import { getAircraft } from '../controllers/aircraftController';
import { authenticateRequest } from '../middleware/authenticateRequest';
import { authorizeAction } from '../middleware/authorizeAction';

export const aircraftRouter = Router().get(
  '/aircraft',
  authenticateRequest,
  authorizeAction('readAircraft'),
  getAircraft,
);
