import { Router } from 'express';
import {
  getIncident,
  getIncidents,
  postIncident,
  postIncidentStatus,
} from '../controllers/incidentController';
import { authenticateRequest } from '../middleware/authenticateRequest';

// The services check permissions here, because the action depends on the body and the incident.
export const incidentRouter = Router()
  .get('/incidents', authenticateRequest, getIncidents)
  .post('/incidents', authenticateRequest, postIncident)
  .get('/incidents/:id', authenticateRequest, getIncident)
  .post('/incidents/:id/status', authenticateRequest, postIncidentStatus);
