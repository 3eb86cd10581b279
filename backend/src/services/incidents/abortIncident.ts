import type { CategorizedReason, Incident } from '@liftline/domain';
import type { UserContext } from '../context';
import { changeIncident } from './changeIncident';

/** Releases the aircraft and clears the ETA. `status` stays, because only the requester cancels. */
export function abortIncident(
  context: UserContext,
  incidentId: string,
  reason: CategorizedReason,
  seenVersion?: number,
): Promise<Incident> {
  return changeIncident(
    context,
    { incidentId, seenVersion },
    'abortIncident',
    ({ incident, changedAt }) => ({
      kind: 'aborted',
      eventData: { ...reason, tailNumber: incident.tailNumber ?? undefined },
      columns: {
        abort: { ...reason, abortedAt: changedAt.toISOString() },
        aircraftId: null,
        tailNumber: null,
        etaMinutes: null,
        estimatedArrivalAt: null,
      },
    }),
  );
}
