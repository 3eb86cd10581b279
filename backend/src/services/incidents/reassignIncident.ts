import type { Assignment, Incident } from '@liftline/domain';
import type { UserContext } from '../context';
import { changeIncident } from './changeIncident';
import { planAssignment } from './planAssignment';

export function reassignIncident(
  context: UserContext,
  incidentId: string,
  assignment: Assignment,
): Promise<Incident> {
  return changeIncident(context, incidentId, 'reassignIncident', async (locked) => {
    const { columns, eventData } = await planAssignment(locked, assignment);
    const { aircraftId, tailNumber } = locked.incident;
    const swap =
      tailNumber && aircraftId !== assignment.aircraftId ? { previousTailNumber: tailNumber } : {};
    return { kind: 'reassigned', columns, eventData: { ...eventData, ...swap } };
  });
}
