import { aircraftRouter } from './aircraftRoutes';
import { alertRouter } from './alertRoutes';
import { authRouter } from './authRoutes';
import { healthRouter } from './healthRoutes';
import { incidentRouter } from './incidentRoutes';
import { messageRouter } from './messageRoutes';
import { organizationRouter } from './organizationRoutes';
import { placeRouter } from './placeRoutes';
import { userRouter } from './userRoutes';

export const routers = [
  incidentRouter,
  messageRouter,
  aircraftRouter,
  alertRouter,
  authRouter,
  healthRouter,
  organizationRouter,
  placeRouter,
  userRouter,
];
