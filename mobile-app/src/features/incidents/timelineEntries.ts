import {
  getChangeLabel,
  getMissionStatusIndex,
  getStatusLabel,
  isFinalStatus,
  MISSION_STATUSES,
  type Incident,
  type IncidentEvent,
} from '@liftline/domain';
import { joinParts } from '@/utils/formatText';
import { formatClockTime, formatMinutes } from '@/utils/formatTime';
import { CATEGORY_LABELS, REQUEST_FIELD_LABELS } from '@/utils/labels';
import { findAcknowledgement } from './findAcknowledgement';

export interface TimelineEntry {
  id: string;
  state: 'completed' | 'current' | 'upcoming' | 'failed' | 'note';
  title: string;
  description?: string;
  at?: string;
}

function describeEvent(incident: Incident, event: IncidentEvent): string {
  const { tailNumber, previousTailNumber, etaMinutes, category, reason, changedFields } =
    event.eventData;
  const acknowledgement = findAcknowledgement(incident, event);
  const vehicle = previousTailNumber ? `${tailNumber} replaces ${previousTailNumber}` : tailNumber;
  return joinParts(
    etaMinutes !== undefined && `${vehicle}, ETA ${formatMinutes(etaMinutes)}`,
    category && `${CATEGORY_LABELS[category]}: ${reason}`,
    changedFields?.flatMap((field) => REQUEST_FIELD_LABELS[field] ?? []).join(', '),
    event.byUserName,
    acknowledgement && `seen ${formatClockTime(acknowledgement.at)}`,
  );
}

function getStatusState(incident: Incident, { status }: IncidentEvent): TimelineEntry['state'] {
  if (status === 'declined' || status === 'cancelled') {
    return 'failed';
  }
  return status === incident.status && status !== 'closed' && !incident.abort
    ? 'current'
    : 'completed';
}

function getEventHeading(
  incident: Incident,
  event: IncidentEvent,
): Pick<TimelineEntry, 'state' | 'title'> {
  const changeLabel = getChangeLabel(event, incident.mode);
  if (changeLabel) {
    return { state: 'note', title: changeLabel };
  }
  if (event.kind === 'aborted') {
    return { state: 'failed', title: 'Aborted' };
  }
  return {
    state: getStatusState(incident, event),
    title: getStatusLabel(event.status, incident.mode),
  };
}

/** Lists what has happened, then the statuses still to come. An acknowledgement is shown on its event. */
export function buildTimelineEntries(incident: Incident): TimelineEntry[] {
  const pastEntries = incident.events
    .filter((event) => event.kind !== 'acknowledged')
    .map((event) => ({
      id: event.id,
      at: event.at,
      description: describeEvent(incident, event),
      ...getEventHeading(incident, event),
    }));
  const upcomingStatuses =
    isFinalStatus(incident.status) || incident.abort
      ? []
      : MISSION_STATUSES.slice(getMissionStatusIndex(incident.status) + 1);

  return [
    ...pastEntries,
    ...upcomingStatuses.map((status): TimelineEntry => ({
      id: status,
      state: 'upcoming',
      title: getStatusLabel(status, incident.mode),
    })),
  ];
}
