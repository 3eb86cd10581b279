import type { Incident } from '@liftline/domain';
import { useCallback } from 'react';
import {
  useActiveIncidents,
  useRecentIncidents,
} from '@/features/incidents/hooks/useIncidentLists';
import { useClock } from '@/hooks/useClock';
import { usePermission } from '@/hooks/usePermission';
import { useSession } from '@/providers/userScope';
import { extractCrewValues, type CrewValues } from '../requestValues';

const PREFILL_MAX_AGE_MS = 12 * 60 * 60_000;

/** Reads the user's own recent requests, latest first. Only EMS gets a `prefill`. */
export function useRecentRequestValues(): {
  recentValues: CrewValues[];
  prefill: CrewValues | undefined;
} {
  const { user, role } = useSession();
  const selectOwnIncidents = useCallback(
    (incidents: Incident[]) => incidents.filter(({ createdBy }) => createdBy === user.id),
    [user.id],
  );
  const { data: activeIncidents = [] } = useActiveIncidents(selectOwnIncidents);
  const { data: recentIncidents = [] } = useRecentIncidents({}, usePermission('createSceneCall'));

  const incidents = [...activeIncidents, ...selectOwnIncidents(recentIncidents)].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
  const [latestIncident] = incidents;
  const isSameShift = useClock(
    (now) => latestIncident && now - Date.parse(latestIncident.createdAt) <= PREFILL_MAX_AGE_MS,
  );
  const recentValues = incidents.map(extractCrewValues);

  return { recentValues, prefill: role === 'ems' && isSameShift ? recentValues[0] : undefined };
}
