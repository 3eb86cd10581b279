import { getIncidentStateLabel, isTurnedDown, type Coordinates } from '@liftline/domain';
import { Notice } from '@/components/feedback/Notice';
import { useNearbyIncident } from '@/features/incidents/hooks/useNearbyIncident';
import { useOpenIncident } from '@/features/incidents/hooks/useOpenIncident';
import { useClock } from '@/hooks/useClock';
import type { Draft } from '@/store/draftStore';
import { formatElapsedTime, getElapsedSeconds } from '@/utils/formatTime';

const OLD_DRAFT_SECONDS = 15 * 60;

/** Reasons to look again before sending. None blocks the request. */
export function SendWarnings({ draft, pickup }: { draft: Draft; pickup: Coordinates }) {
  const {
    createdAt,
    payload: { previousIncident },
  } = draft;
  const openIncident = useOpenIncident();
  const nearbyIncident = useNearbyIncident(pickup, previousIncident?.id);
  const age = useClock((now) =>
    getElapsedSeconds(createdAt, now) >= OLD_DRAFT_SECONDS
      ? formatElapsedTime(createdAt, now)
      : undefined,
  );

  return (
    <>
      {age !== undefined && (
        <Notice
          tone="warning"
          icon="time"
          message={`This draft is ${age} old. Check the location.`}
        />
      )}
      {previousIncident?.wasPatientLoaded && (
        <Notice
          tone="warning"
          message="The patient was already loaded. Check that the pickup is where they are now."
        />
      )}
      {nearbyIncident && (
        <Notice
          tone="warning"
          message={`${nearbyIncident.number} (${getIncidentStateLabel(nearbyIncident)}) is at this location. ${isTurnedDown(nearbyIncident) ? 'For the same patient, use its Request again.' : 'Send only if you need a second transport.'}`}
          action={{ label: 'Open', onPress: () => openIncident(nearbyIncident.id) }}
        />
      )}
    </>
  );
}
