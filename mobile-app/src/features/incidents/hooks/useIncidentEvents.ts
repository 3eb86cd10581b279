import type { Aircraft, Incident } from '@liftline/domain';
import { queryKeys } from '@/api/queryKeys';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import { useSession, useUserScope } from '@/providers/userScope';
import { storeIncident, storePosition } from '../incidentCache';

/** Applies incident and fleet events from the socket to the cache. */
export function useIncidentEvents(): void {
  const { queryClient } = useUserScope();
  const { orgId } = useSession();

  function refetchFleet() {
    void queryClient.invalidateQueries({ queryKey: queryKeys.fleet });
  }

  function handleIncidentEvent(incident: Incident) {
    storeIncident(queryClient, orgId, incident);

    const fleet = queryClient.getQueryData<Aircraft[]>(queryKeys.fleet);
    const cachedAircraftId =
      fleet?.find((aircraft) => aircraft.incidentId === incident.id)?.id ?? null;
    const assignedAircraftId = incident.closedAt ? null : incident.aircraftId;
    if (
      cachedAircraftId !== assignedAircraftId ||
      queryClient.isFetching({ queryKey: queryKeys.fleet })
    ) {
      refetchFleet();
    }
  }

  useSocketEvent('incident:created', handleIncidentEvent);
  useSocketEvent('status:changed', handleIncidentEvent);
  useSocketEvent('incident:updated', handleIncidentEvent);
  useSocketEvent('aircraft:position', (position) => storePosition(queryClient, position));
  useSocketEvent('fleet:changed', refetchFleet);
}
