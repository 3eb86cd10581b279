import {
  formatTypeAndMode,
  getIncidentStateLabel,
  isStatusBefore,
  isTurnedDown,
  type Incident,
} from '@liftline/domain';
import { ConnectionPill } from '@/components/feedback/ConnectionPill';
import { Column } from '@/components/layout/Flex';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { AppText } from '@/components/ui/AppText';
import { ClockText } from '@/components/ui/ClockText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSession } from '@/providers/userScope';
import { joinParts } from '@/utils/formatText';
import { formatClockTime, formatDateTime } from '@/utils/formatTime';
import {
  formatEta,
  formatIncidentDuration,
  formatPatientSummary,
  formatTurnedDownHeadline,
  getOtherOrganization,
} from '../incidentText';
import { MissionProgress } from './MissionProgress';

interface IncidentHeaderProps {
  incident: Incident;
  onBack: () => void;
}

function formatSummary(incident: Incident, orgId: string, now: number): string {
  const { aircraft, status, estimatedArrivalAt, closedAt } = incident;
  return joinParts(
    aircraft?.tailNumber,
    getOtherOrganization(incident, orgId).name,
    status === 'requested' &&
      incident.transportOrgId === orgId &&
      formatPatientSummary(incident.scene),
    estimatedArrivalAt &&
      isStatusBefore(status, 'on_scene') &&
      `${Date.parse(estimatedArrivalAt) > now ? 'arrives' : 'was due'} ${formatClockTime(estimatedArrivalAt)}`,
    closedAt && formatDateTime(closedAt, now),
  );
}

export function IncidentHeader({ incident, onBack }: IncidentHeaderProps) {
  const { orgId } = useSession();
  const stateLabel = getIncidentStateLabel(incident);
  const isDanger = isTurnedDown(incident);

  useAnnouncement(`Status: ${stateLabel}`);

  return (
    <ScreenHeader
      title={incident.number}
      subtitle={
        <ClockText
          variant="secondary"
          color="onSolid"
          formatText={(now) =>
            joinParts(formatTypeAndMode(incident), formatIncidentDuration(incident, now))
          }
        />
      }
      trailing={incident.closedAt ? undefined : <ConnectionPill />}
      isDanger={isDanger}
      onBack={onBack}
    >
      <Column gap="none">
        <ClockText
          role="heading"
          variant="largeTitle"
          color="onSolid"
          formatText={(now) => [stateLabel, formatEta(incident, now)].filter(Boolean).join(', ')}
        />
        {isDanger ? (
          <AppText variant="title" color="onSolid">
            {formatTurnedDownHeadline(incident)}
          </AppText>
        ) : (
          <ClockText
            variant="label"
            color="onSolid"
            numberOfLines={2}
            formatText={(now) => formatSummary(incident, orgId, now)}
          />
        )}
      </Column>
      {!isDanger && <MissionProgress incident={incident} isOnHeader />}
    </ScreenHeader>
  );
}
