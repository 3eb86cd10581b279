import type { Incident } from '@liftline/domain';
import { deletePendingAcknowledgement } from '../../repositories/incidents/acknowledgements';
import { selectIncident } from '../../repositories/incidents/incidentDetails';
import { requirePermission } from '../auth/requirePermission';
import type { UserContext } from '../context';
import { lockReadableIncident, writeIncidentChange, type LockedIncident } from './changeIncident';

/** Has no effect if nothing awaits the actor's organization, or if it is newer than `seenVersion`. */
export async function writeAcknowledgement(locked: LockedIncident): Promise<void> {
  const cause = await deletePendingAcknowledgement(
    locked.transaction,
    locked.incident.id,
    locked.actor.orgId,
    locked.seenVersion,
  );
  if (cause) {
    await writeIncidentChange(locked, { kind: 'acknowledged', eventData: { cause }, columns: {} });
  }
}

export async function acknowledgeIncident(
  { database, actor }: UserContext,
  incidentId: string,
  seenVersion: number,
): Promise<Incident> {
  await database.transaction(async (transaction) => {
    const locked = await lockReadableIncident(transaction, actor, incidentId, seenVersion);
    requirePermission(actor, 'acknowledgeIncident');
    await writeAcknowledgement(locked);
  });
  return selectIncident(database, incidentId);
}
