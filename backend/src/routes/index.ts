import { aircraftRouter } from './aircraftRoutes';
import { authRouter } from './authRoutes';
import { healthRouter } from './healthRoutes';
import { incidentRouter } from './incidentRoutes';
import { organizationRouter } from './organizationRoutes';
import { placeRouter } from './placeRoutes';
import { userRouter } from './userRoutes';

export const routers = [
  incidentRouter,
  aircraftRouter,
  authRouter,
  healthRouter,
  organizationRouter,
  placeRouter,
  userRouter,
];
