import { Router } from 'express';
import {
  getIncident,
  getIncidents,
  patchIncident,
  postAbort,
  postAcknowledgement,
  postIncident,
  postIncidentStatus,
  putAssignment,
} from '../controllers/incidentController';
import { authenticateRequest } from '../middleware/authenticateRequest';

// The services check permissions here, because the action depends on the body and the incident.
export const incidentRouter = Router()
  .get('/incidents', authenticateRequest, getIncidents)
  .post('/incidents', authenticateRequest, postIncident)
  .get('/incidents/:id', authenticateRequest, getIncident)
  .post('/incidents/:id/status', authenticateRequest, postIncidentStatus)
  .patch('/incidents/:id', authenticateRequest, patchIncident)
  .put('/incidents/:id/assignment', authenticateRequest, putAssignment)
  .post('/incidents/:id/abort', authenticateRequest, postAbort)
  .post('/incidents/:id/acknowledgement', authenticateRequest, postAcknowledgement);
