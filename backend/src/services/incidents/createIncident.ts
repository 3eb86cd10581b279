import { getCreateAction, type Incident, type IncidentRequest } from '@liftline/domain';
import type { Knex } from 'knex';
import { acquireAdvisoryLock } from '../../db/locks';
import { createValidationError } from '../../errors';
import { selectIncident } from '../../repositories/incidents/incidentDetails';
import {
  findIncidentIdByClientId,
  insertIncident,
} from '../../repositories/incidents/incidentRows';
import { hasOrganizationLink } from '../../repositories/organizationLinks';
import { requirePermission } from '../auth/requirePermission';
import type { UserContext } from '../context';
import { resolveRequestLocation } from './incidentLocations';
import { allocateIncidentNumber } from './incidentNumbers';
import { recordIncidentEvent } from './recordIncidentEvent';

async function storeRequest(
  { actor, settings }: UserContext,
  transaction: Knex.Transaction,
  request: IncidentRequest,
): Promise<string> {
  const { clientId, transportOrgId, type, mode, stakeholder, scene, contact, priorTurndown } =
    request;
  const link = { requestingOrgId: actor.orgId, transportOrgId };
  if (!(await hasOrganizationLink(transaction, link))) {
    throw createValidationError({
      transportOrgId: 'Choose a transport company that is linked to your organization',
    });
  }
  const location = await resolveRequestLocation(transaction, actor.orgId, request);

  const now = new Date();
  const incident = await insertIncident(transaction, {
    ...link,
    ...location,
    number: await allocateIncidentNumber(transaction, now, settings.TIME_ZONE),
    clientId,
    createdBy: actor.userId,
    type,
    mode,
    stakeholder: { ...stakeholder, agency: stakeholder.agency || actor.orgName },
    scene,
    contact,
    transfer: request.type === 'interfacility' ? request.transfer : null,
    priorTurndown,
    turndowns: priorTurndown ? [{ ...priorTurndown, organizationName: null }] : [],
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  });
  await recordIncidentEvent(transaction, actor, incident, { kind: 'status', eventData: {} });
  return incident.id;
}

/** A repeated `clientId` returns the first incident, with `isNew` false. */
export async function createIncident(
  context: UserContext,
  request: IncidentRequest,
): Promise<{ incident: Incident; isNew: boolean }> {
  const { database, actor } = context;
  requirePermission(actor, getCreateAction(request.type));

  const { incidentId, isNew } = await database.transaction(async (transaction) => {
    // Without the lock, concurrent retries of one clientId would each use up an incident number.
    await acquireAdvisoryLock(transaction, `incident:${actor.userId}:${request.clientId}`);
    const existingId = await findIncidentIdByClientId(transaction, actor.userId, request.clientId);
    if (existingId) {
      return { incidentId: existingId, isNew: false };
    }
    return { incidentId: await storeRequest(context, transaction, request), isNew: true };
  });

  return { incident: await selectIncident(database, incidentId), isNew };
}
