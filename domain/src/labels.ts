import type { TransportMode } from './schemas/aircraft';
import type { Incident, IncidentEvent } from './schemas/incident';
import type { IncidentType } from './schemas/incidentRequest';
import type { IncidentStatus } from './status';

export const MODE_LABELS: Record<TransportMode, string> = {
  rotor: 'Rotor-wing',
  fixed: 'Fixed-wing',
  ground: 'Ground',
};

const TYPE_LABELS: Record<IncidentType, string> = {
  scene: 'Scene',
  interfacility: 'Interfacility',
};

export const STATUS_LABELS: Record<IncidentStatus, string> = {
  requested: 'Requested',
  accepted: 'Accepted',
  en_route: 'En route',
  on_scene: 'On scene',
  patient_loaded: 'Patient loaded',
  in_flight: 'In flight',
  landed: 'Landed',
  closed: 'Closed',
  declined: 'Declined',
  cancelled: 'Cancelled',
};

const GROUND_STATUS_LABELS = { ...STATUS_LABELS, in_flight: 'Transporting', landed: 'Arrived' };

export function getStatusLabel(status: IncidentStatus, mode: TransportMode): string {
  return mode === 'ground' ? GROUND_STATUS_LABELS[status] : STATUS_LABELS[status];
}

/** An abort leaves `status` unchanged, and is shown in its place. */
export function getIncidentStateLabel(
  incident: Pick<Incident, 'status' | 'mode' | 'abort'>,
): string {
  return incident.abort ? 'Aborted' : getStatusLabel(incident.status, incident.mode);
}

export function formatTypeAndMode({ type, mode }: Pick<Incident, 'type' | 'mode'>): string {
  return `${TYPE_LABELS[type]} · ${MODE_LABELS[mode]}`;
}

export function getVehicleLabel(mode: TransportMode): string {
  return mode === 'ground' ? 'Vehicle' : 'Aircraft';
}

/** Names a reassignment or a details update. Returns undefined for any other event. */
export function getChangeLabel(
  { kind, eventData }: Pick<IncidentEvent, 'kind' | 'eventData'>,
  mode: TransportMode,
): string | undefined {
  if (kind === 'reassigned') {
    return eventData.previousTailNumber ? `${getVehicleLabel(mode)} swapped` : 'ETA revised';
  }
  if (kind === 'details_updated') {
    return eventData.changedFields?.includes('pin') ? 'Pin moved' : 'Details updated';
  }
  return undefined;
}
