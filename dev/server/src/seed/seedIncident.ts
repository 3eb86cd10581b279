import { randomUUID } from 'node:crypto';
import { listAircraft } from '@liftline/backend/services/aircraft/listAircraft';
import { recordPosition } from '@liftline/backend/services/aircraft/reportPosition';
import type { UserContext } from '@liftline/backend/services/context';
import { acknowledgeIncident } from '@liftline/backend/services/incidents/acknowledgeIncident';
import { changeIncidentStatus } from '@liftline/backend/services/incidents/changeIncidentStatus';
import { createIncident } from '@liftline/backend/services/incidents/createIncident';
import { allocateIncidentNumber } from '@liftline/backend/services/incidents/incidentNumbers';
import { sendMessage } from '@liftline/backend/services/messages/sendMessage';
import {
  getMissionStatusIndex,
  incidentRequestSchema,
  MISSION_STATUSES,
  statusChangeSchema,
  type Incident,
  type IncidentStatus,
} from '@liftline/domain';
import { SPECIALIST_EMAIL, type SeedIncident } from './incidents';

const MINUTES_AFTER_REQUEST: Record<IncidentStatus, number> = {
  requested: 0,
  accepted: 3,
  declined: 3,
  en_route: 8,
  cancelled: 11,
  on_scene: 22,
  patient_loaded: 34,
  in_flight: 38,
  landed: 66,
  closed: 81,
};
const ETA_MINUTES = 18;
const POSITION_EN_ROUTE = { lat: 39.39, lng: -105.52 };

function listStatusChanges(finalStatus: IncidentStatus): IncidentStatus[] {
  if (finalStatus === 'cancelled') {
    return ['accepted', 'cancelled'];
  }
  return finalStatus === 'declined'
    ? ['declined']
    : MISSION_STATUSES.slice(1, getMissionStatusIndex(finalStatus) + 1);
}

/** Spreads the incident's events over a realistic time line that starts `ageMinutes` ago. */
async function backdateIncident(
  { database, settings }: UserContext,
  incident: Incident,
  ageMinutes: number,
): Promise<void> {
  const getTime = (minutesAfterRequest: number) =>
    new Date(Date.now() + (minutesAfterRequest - ageMinutes) * 60_000);
  const updatedAt = getTime(MINUTES_AFTER_REQUEST[incident.status]);

  await database.transaction(async (transaction) => {
    for (const { id, status } of incident.events) {
      await transaction('incidentEvents')
        .where({ incidentId: incident.id, id })
        .update({ at: getTime(MINUTES_AFTER_REQUEST[status]) });
    }
    await transaction('incidents')
      .where({ id: incident.id })
      .update({
        number: await allocateIncidentNumber(transaction, getTime(0), settings.TIME_ZONE),
        createdAt: getTime(0),
        updatedAt,
        closedAt: incident.closedAt && updatedAt,
        estimatedArrivalAt:
          incident.estimatedArrivalAt && getTime(MINUTES_AFTER_REQUEST.accepted + ETA_MINUTES),
      });
  });
}

/** Plays the incident through the server's own services, so that it obeys every rule. */
export async function seedIncident(
  getUserContext: (email: string) => Promise<UserContext>,
  seed: SeedIncident,
): Promise<void> {
  const requester = await getUserContext(seed.requesterEmail);
  const specialist = await getUserContext(SPECIALIST_EMAIL);
  const { items: fleet } = await listAircraft(specialist, { limit: 50 });
  const aircraftId = fleet.find(({ tailNumber }) => tailNumber === seed.tailNumber)?.id;

  let { incident } = await createIncident(
    requester,
    incidentRequestSchema.parse({
      ...seed.request,
      clientId: randomUUID(),
      transportOrgId: specialist.actor.orgId,
    }),
  );
  for (const status of listStatusChanges(seed.status)) {
    const change = statusChangeSchema.parse({
      status,
      aircraftId,
      etaMinutes: ETA_MINUTES,
      declineCategory: 'weather',
      declineReason: 'Icing over Kenosha Pass',
    });
    incident = await changeIncidentStatus(
      status === 'cancelled' ? requester : specialist,
      incident.id,
      change,
    );
  }
  for (const party of [requester, specialist]) {
    incident = await acknowledgeIncident(party, incident.id, incident.version);
  }
  for (const { senderEmail, ...message } of seed.messages ?? []) {
    await sendMessage(await getUserContext(senderEmail), {
      ...message,
      incidentId: incident.id,
      clientId: randomUUID(),
    });
  }
  if (aircraftId && incident.status === 'en_route') {
    await recordPosition(specialist, aircraftId, POSITION_EN_ROUTE);
  }
  await backdateIncident(specialist, incident, seed.ageMinutes);
}
