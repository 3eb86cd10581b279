import {
  formatDegreesMinutes,
  getIncidentStateLabel,
  getMissionStatusIndex,
  getRemainingEtaMinutes,
  type AcknowledgementCause,
  type Incident,
  type IncidentStatus,
  type OrganizationContact,
  type ReasonCategory,
  type Scene,
  type Turndown,
} from '@liftline/domain';
import type { PillProps } from '@/components/ui/Pill';
import { formatCount, joinParts } from '@/utils/formatText';
import { formatElapsedTime, formatMinutes } from '@/utils/formatTime';

const STATUS_APPEARANCES: Record<IncidentStatus | 'aborted', Omit<PillProps, 'label'>> = {
  requested: { icon: 'time', tone: 'warning' },
  accepted: { icon: 'checkmark-circle', tone: 'primary' },
  en_route: { icon: 'navigate', tone: 'primary' },
  on_scene: { icon: 'location', tone: 'success' },
  patient_loaded: { icon: 'medkit', tone: 'success' },
  in_flight: { icon: 'arrow-forward-circle', tone: 'primary' },
  landed: { icon: 'flag', tone: 'success' },
  closed: { icon: 'checkmark-done', tone: 'neutral' },
  declined: { icon: 'close-circle', tone: 'danger' },
  cancelled: { icon: 'ban', tone: 'neutral' },
  aborted: { icon: 'warning', tone: 'danger' },
};

const TURNDOWN_PHRASES: Record<ReasonCategory, string> = {
  weather: 'declined for weather',
  no_aircraft: 'declined with no aircraft',
  maintenance: 'declined for maintenance',
  crew: 'declined for crew reasons',
  landing_zone: 'declined over the landing zone',
  other: 'declined',
};

export const ACKNOWLEDGEMENT_LABELS: Record<AcknowledgementCause, string> = {
  requested: 'New request',
  declined: 'Decline',
  aborted: 'Abort',
  cancelled: 'Cancellation',
  pin_moved: 'Moved pin',
};

export function getStatusPill(incident: Incident): PillProps {
  return {
    label: getIncidentStateLabel(incident),
    ...STATUS_APPEARANCES[incident.abort ? 'aborted' : incident.status],
  };
}

export function getOtherOrganization(incident: Incident, orgId: string): OrganizationContact {
  return incident.requestingOrgId === orgId ? incident.transportOrg : incident.requestingOrg;
}

/** Counts the mission statuses that the incident reached, also after a decline or cancellation. */
export function countReachedStatuses(incident: Incident): number {
  return Math.max(...incident.events.map((event) => getMissionStatusIndex(event.status))) + 1;
}

export function wasPatientLoaded(incident: Incident): boolean {
  return incident.events.some((event) => event.status === 'patient_loaded');
}

export function formatTurnedDownHeadline(incident: Incident): string {
  return wasPatientLoaded(incident)
    ? 'Aborted with the patient on board'
    : 'Transport is not coming';
}

export function formatIncidentLocation(incident: Incident): string {
  const { sendingHospital, receivingHospital, place, address } = incident;
  if (sendingHospital && receivingHospital) {
    return `${sendingHospital.name} to ${receivingHospital.name}`;
  }
  return place?.name ?? (address || formatDegreesMinutes(incident));
}

export function formatEta(incident: Incident, now: number): string | undefined {
  const minutes = getRemainingEtaMinutes(incident, now);
  if (minutes === null) {
    return undefined;
  }
  if (minutes === 0) {
    return 'ETA now';
  }
  return minutes > 0
    ? `ETA ${formatMinutes(minutes)}`
    : `ETA passed ${formatMinutes(-minutes)} ago`;
}

export function formatIncidentDuration({ createdAt, closedAt }: Incident, now: number): string {
  return closedAt
    ? `${formatElapsedTime(createdAt, closedAt)} total`
    : `${formatElapsedTime(createdAt, now)} elapsed`;
}

export function formatTurndown({ organizationName, category }: Turndown): string {
  return `${organizationName ?? 'Another operator'} ${TURNDOWN_PHRASES[category]}`;
}

export function formatPatients({ patientCount, ageGroup }: Scene): string {
  return formatCount(patientCount, ageGroup, ageGroup === 'pediatric' ? ageGroup : undefined);
}

export function formatPatientSummary(scene: Scene): string {
  return joinParts(
    formatPatients(scene),
    scene.weightKg !== null && `${scene.weightKg} kg`,
    scene.complaint,
  );
}
