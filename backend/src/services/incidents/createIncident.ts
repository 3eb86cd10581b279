import {
  getCreateAction,
  type CategorizedReason,
  type Incident,
  type IncidentRequest,
  type Turndown,
} from '@liftline/domain';
import type { Knex } from 'knex';
import { acquireAdvisoryLock } from '../../db/locks';
import { createValidationError } from '../../errors';
import { selectIncident } from '../../repositories/incidents/incidentDetails';
import {
  findIncidentIdByClientId,
  insertIncident,
  type IncidentRow,
} from '../../repositories/incidents/incidentRows';
import { hasOrganizationLink } from '../../repositories/organizationLinks';
import { sendChangeAlert, sendNewRequestAlert } from '../alerts/incidentAlerts';
import { requirePermission } from '../auth/requirePermission';
import type { UserContext } from '../context';
import { resolveRequestLocation } from './incidentLocations';
import { allocateIncidentNumber } from './incidentNumbers';
import { recordIncidentEvent } from './recordIncidentEvent';
import { supersedeIncident } from './supersedeIncident';

interface StoredRequest {
  incidentId: string;
  /** Absent when an earlier call with the same clientId created the incident. */
  createdIncident?: IncidentRow;
  /** The aborted incident that the request replaces. */
  cancelledIncident?: IncidentRow;
}

/** A repeated request may restate a turndown that is already carried forward. */
function appendTurndown(
  turndowns: Turndown[],
  priorTurndown: CategorizedReason | undefined,
): Turndown[] {
  const isListed = turndowns.some(
    ({ category, reason }) =>
      category === priorTurndown?.category && reason === priorTurndown.reason,
  );
  return priorTurndown && !isListed
    ? [...turndowns, { ...priorTurndown, organizationName: null }]
    : turndowns;
}

async function storeRequest(
  { actor, settings }: UserContext,
  transaction: Knex.Transaction,
  request: IncidentRequest,
): Promise<StoredRequest> {
  const { clientId, transportOrgId, type, mode, stakeholder, scene, contact, priorTurndown } =
    request;
  const link = { requestingOrgId: actor.orgId, transportOrgId };
  if (!(await hasOrganizationLink(transaction, link))) {
    throw createValidationError({
      transportOrgId: 'Choose a transport company that is linked to your organization',
    });
  }

  const previous = request.previousIncidentId
    ? await supersedeIncident(transaction, actor, request.previousIncidentId)
    : undefined;
  const location = await resolveRequestLocation(
    transaction,
    actor.orgId,
    request,
    previous?.places,
  );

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
    turndowns: appendTurndown(previous?.turndowns ?? [], priorTurndown),
    previousIncidentId: request.previousIncidentId,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  });
  await recordIncidentEvent(transaction, actor, incident, { kind: 'status', eventData: {} });
  return {
    incidentId: incident.id,
    createdIncident: incident,
    cancelledIncident: previous?.cancelledIncident,
  };
}

/** A repeated `clientId` returns the first incident, with `isNew` false. */
export async function createIncident(
  context: UserContext,
  request: IncidentRequest,
): Promise<{ incident: Incident; isNew: boolean }> {
  const { database, actor } = context;
  requirePermission(actor, getCreateAction(request.type));

  const stored = await database.transaction(async (transaction): Promise<StoredRequest> => {
    // Without the lock, concurrent retries of one clientId would each use up an incident number.
    await acquireAdvisoryLock(transaction, `incident:${actor.userId}:${request.clientId}`);
    const existingId = await findIncidentIdByClientId(transaction, actor.userId, request.clientId);
    return existingId ? { incidentId: existingId } : storeRequest(context, transaction, request);
  });

  const { incidentId, createdIncident, cancelledIncident } = stored;
  if (createdIncident) {
    void sendNewRequestAlert(context, createdIncident);
  }
  if (cancelledIncident) {
    void sendChangeAlert(context, cancelledIncident, { kind: 'status', eventData: {} });
  }
  return {
    incident: await selectIncident(database, incidentId),
    isNew: createdIncident !== undefined,
  };
}
