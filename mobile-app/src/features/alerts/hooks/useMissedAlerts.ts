import { buildAlertPayload, isTurnedDown, type Alert, type Incident } from '@liftline/domain';
import { useEffect, useEffectEvent, useRef } from 'react';
import { queryKeys } from '@/api/queryKeys';
import { useConnectionStatus } from '@/hooks/useConnection';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import { useSession, useUserScope } from '@/providers/userScope';
import { getElapsedSeconds } from '@/utils/formatTime';

const MAX_AGE_SECONDS = 3600;

/** Alerts are not replayed, so this raises one for a decline or an abort missed while offline. */
export function useMissedAlerts(presentAlert: (alert: Alert) => void): void {
  const { api, queryClient } = useUserScope();
  const userId = useSession().user.id;
  const isLive = useConnectionStatus() === 'live';
  const watchedIdsRef = useRef(new Set<string | null>());

  useSocketEvent(
    'alert:new',
    ({ type, incidentId }) => type === 'status_change' && watchedIdsRef.current.delete(incidentId),
  );

  async function alertIfTurnedDown(incidentId: string, activeList: Incident[]) {
    const incident =
      activeList.find(({ id }) => id === incidentId) ??
      (await api.incidents.readIncident(incidentId));
    if (
      watchedIdsRef.current.delete(incidentId) &&
      isTurnedDown(incident) &&
      getElapsedSeconds(incident.updatedAt, Date.now()) < MAX_AGE_SECONDS
    ) {
      presentAlert({
        id: incidentId,
        type: 'status_change',
        ...buildAlertPayload('status_change', incident),
      });
    }
  }

  const handleConnectionChange = useEffectEvent(() => {
    const activeList = queryClient.getQueryData<Incident[]>(queryKeys.incidents.active) ?? [];
    if (isLive) {
      // After a failure the incident stays watched until the next reconnection.
      watchedIdsRef.current.forEach(
        (incidentId) =>
          incidentId && void alertIfTurnedDown(incidentId, activeList).catch(() => undefined),
      );
    } else {
      activeList
        .filter((incident) => incident.createdBy === userId && !isTurnedDown(incident))
        .forEach(({ id }) => watchedIdsRef.current.add(id));
    }
  });

  useEffect(() => handleConnectionChange(), [isLive]);
}
