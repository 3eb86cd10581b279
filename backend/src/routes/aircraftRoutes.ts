import { Router } from 'express';
import {
  deleteAircraft,
  getAircraft,
  patchAircraft,
  postAircraft,
  postSpecialistPosition,
  postTrackerKey,
  postTrackerPosition,
} from '../controllers/aircraftController';
import { authenticateRequest } from '../middleware/authenticateRequest';
import { authenticateTracker } from '../middleware/authenticateTracker';
import { authorizeAction } from '../middleware/authorizeAction';

export const aircraftRouter = Router()
  .get('/aircraft', authenticateRequest, authorizeAction('readAircraft'), getAircraft)
  .post('/aircraft', authenticateRequest, authorizeAction('manageAircraft'), postAircraft)
  .patch('/aircraft/:id', authenticateRequest, authorizeAction('setAircraftService'), patchAircraft)
  .delete('/aircraft/:id', authenticateRequest, authorizeAction('manageAircraft'), deleteAircraft)
  .post(
    '/aircraft/:id/tracker-key',
    authenticateRequest,
    authorizeAction('manageAircraft'),
    postTrackerKey,
  )
  .post('/aircraft/:id/position', authenticateTracker, postTrackerPosition)
  .post(
    '/aircraft/:id/position',
    authenticateRequest,
    authorizeAction('reportPosition'),
    postSpecialistPosition,
  );
