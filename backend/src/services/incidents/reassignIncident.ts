import type { Incident, Reassignment } from '@liftline/domain';
import { ApiError } from '../../errors';
import type { UserContext } from '../context';
import { changeIncident } from './changeIncident';
import { planAssignment } from './planAssignment';

export function reassignIncident(
  context: UserContext,
  incidentId: string,
  assignment: Reassignment,
  seenVersion?: number,
): Promise<Incident> {
  return changeIncident(
    context,
    { incidentId, seenVersion },
    'reassignIncident',
    async (locked) => {
      const { aircraftId, tailNumber } = locked.incident;
      if (assignment.expectedAircraftId && assignment.expectedAircraftId !== aircraftId) {
        throw new ApiError(
          'STATUS_CONFLICT',
          `expectedAircraftId differs from the assigned aircraft ${aircraftId}`,
        );
      }
      const { columns, eventData } = await planAssignment(locked, assignment);
      const swap =
        tailNumber && aircraftId !== assignment.aircraftId
          ? { previousTailNumber: tailNumber }
          : {};
      return { kind: 'reassigned', columns, eventData: { ...eventData, ...swap } };
    },
  );
}
