import {
  acknowledgementSchema,
  categorizedReasonSchema,
  incidentListQuerySchema,
  incidentRequestSchema,
  incidentUpdateSchema,
  reassignmentSchema,
  seenVersionSchema,
  statusChangeSchema,
} from '@liftline/domain';
import type { Request, Response } from 'express';
import { getUserContext } from '../middleware/requestContext';
import { abortIncident } from '../services/incidents/abortIncident';
import { acknowledgeIncident } from '../services/incidents/acknowledgeIncident';
import { changeIncidentStatus } from '../services/incidents/changeIncidentStatus';
import { createIncident } from '../services/incidents/createIncident';
import { listIncidentsAsJson, readIncident } from '../services/incidents/readIncidents';
import { reassignIncident } from '../services/incidents/reassignIncident';
import { updateIncidentDetails } from '../services/incidents/updateIncidentDetails';
import { parseRecordId } from './parseRecordId';

export async function getIncidents(request: Request, response: Response) {
  const filter = incidentListQuerySchema.parse(request.query);
  const { items, nextCursor } = await listIncidentsAsJson(getUserContext(request), filter);
  response
    .type('json')
    .send(`{"items":[${items.join()}],"nextCursor":${JSON.stringify(nextCursor)}}`);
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
  response.json(
    await changeIncidentStatus(
      getUserContext(request),
      incidentId,
      change,
      seenVersionSchema.parse(request.body),
    ),
  );
}

export async function patchIncident(request: Request, response: Response) {
  const update = incidentUpdateSchema.parse(request.body);
  response.json(
    await updateIncidentDetails(
      getUserContext(request),
      parseRecordId(request),
      update,
      seenVersionSchema.parse(request.body),
    ),
  );
}

export async function putAssignment(request: Request, response: Response) {
  const assignment = reassignmentSchema.parse(request.body);
  response.json(
    await reassignIncident(
      getUserContext(request),
      parseRecordId(request),
      assignment,
      seenVersionSchema.parse(request.body),
    ),
  );
}

export async function postAbort(request: Request, response: Response) {
  const reason = categorizedReasonSchema.parse(request.body);
  response.json(
    await abortIncident(
      getUserContext(request),
      parseRecordId(request),
      reason,
      seenVersionSchema.parse(request.body),
    ),
  );
}

export async function postAcknowledgement(request: Request, response: Response) {
  const { version } = acknowledgementSchema.parse(request.body);
  response.json(
    await acknowledgeIncident(getUserContext(request), parseRecordId(request), version),
  );
}
