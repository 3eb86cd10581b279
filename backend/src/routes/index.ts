import { aircraftRouter } from './aircraftRoutes';
import { authRouter } from './authRoutes';
import { healthRouter } from './healthRoutes';
import { incidentRouter } from './incidentRoutes';
import { organizationRouter } from './organizationRoutes';
import { placeRouter } from './placeRoutes';

export const routers = [
  incidentRouter,
  aircraftRouter,
  authRouter,
  healthRouter,
  organizationRouter,
  placeRouter,
];
