import {
  incidentListQuerySchema,
  incidentRequestSchema,
  statusChangeSchema,
} from '@liftline/domain';
import type { Request, Response } from 'express';
import { getUserContext } from '../middleware/requestContext';
import { changeIncidentStatus } from '../services/incidents/changeIncidentStatus';
import { createIncident } from '../services/incidents/createIncident';
import { listIncidents, readIncident } from '../services/incidents/readIncidents';
import { parseRecordId } from './parseRecordId';

export async function getIncidents(request: Request, response: Response) {
  const filter = incidentListQuerySchema.parse(request.query);
  response.json(await listIncidents(getUserContext(request), filter));
}

export async function getIncident(request: Request, response: Response) {
  response.json(await readIncident(getUserContext(request), parseRecordId(request)));
}

export async function postIncident(request: Request, response: Response) {
  const incidentRequest = incidentRequestSchema.parse(request.body);
  const { incident, isNew } = await createIncident(getUserContext(request), incidentRequest);
  response.status(isNew ? 201 : 200).json(incident);
}

export async function postIncidentStatus(request: Request, response: Response) {
  const incidentId = parseRecordId(request);
  const change = statusChangeSchema.parse(request.body);
  response.json(await changeIncidentStatus(getUserContext(request), incidentId, change));
}
