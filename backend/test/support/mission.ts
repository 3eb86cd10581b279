import type { Incident, Session } from '@liftline/domain';
import { createClient } from './api';

export const WEATHER_REASON = { category: 'weather', reason: 'Ceiling below minimums' };

export function abortIncident(specialist: Session, incident: Incident) {
  return createClient(specialist).post(`/incidents/${incident.id}/abort`).send(WEATHER_REASON);
}

export function declineIncident(specialist: Session, incident: Incident) {
  return createClient(specialist)
    .post(`/incidents/${incident.id}/status`)
    .send({ status: 'declined', declineCategory: 'crew', declineReason: 'Crew rest' });
}

export function acknowledgeIncident(session: Session, { id, version }: Incident) {
  return createClient(session).post(`/incidents/${id}/acknowledgement`).send({ version });
}

export function patchIncident(session: Session, incident: Incident, update: object) {
  return createClient(session).patch(`/incidents/${incident.id}`).send(update);
}

export function putAssignment(
  specialist: Session,
  incident: Incident,
  aircraftId: string,
  etaMinutes = 25,
) {
  return createClient(specialist)
    .put(`/incidents/${incident.id}/assignment`)
    .send({ aircraftId, etaMinutes });
}
