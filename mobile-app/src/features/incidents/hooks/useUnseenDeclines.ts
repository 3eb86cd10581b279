import type { Incident } from '@liftline/domain';
import { useMemo } from 'react';
import { useClock } from '@/hooks/useClock';
import { usePermission } from '@/hooks/usePermission';
import { useSession } from '@/providers/userScope';
import { getElapsedSeconds } from '@/utils/formatTime';
import { useRecentIncidents } from './useIncidentLists';

const DISPLAY_SECONDS = 3600;

function isAcknowledgedByTeammate(
  { status, events, createdBy, nextIncidentId }: Incident,
  userId: string,
): boolean {
  const lastEvent = events.at(-1);
  return (
    status === 'declined' &&
    createdBy === userId &&
    !nextIncidentId &&
    lastEvent?.kind === 'acknowledged' &&
    lastEvent.byUserId !== userId
  );
}

/**
 * Lists the user's own requests that were declined in the last hour and acknowledged by a teammate.
 * The server no longer lists them as active, but their sender may still expect a transport.
 */
export function useUnseenDeclines(): Incident[] {
  const userId = useSession().user.id;
  const { data: incidents } = useRecentIncidents({}, usePermission('createSceneCall'));
  const declines = useMemo(
    () => incidents?.filter((incident) => isAcknowledgedByTeammate(incident, userId)) ?? [],
    [incidents, userId],
  );
  const currentIds = useClock((now) =>
    declines
      .filter(({ closedAt }) => closedAt && getElapsedSeconds(closedAt, now) < DISPLAY_SECONDS)
      .map(({ id }) => id)
      .join(),
  );
  return useMemo(
    () => declines.filter(({ id }) => currentIds.includes(id)),
    [declines, currentIds],
  );
}
