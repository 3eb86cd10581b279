import type { Alert } from './alerts';
import type { AircraftPosition } from './schemas/aircraft';
import type { Incident } from './schemas/incident';
import type { Message } from './schemas/message';
import type { OrganizationKind } from './schemas/organization';

export const INCIDENT_EVENT_NAMES = [
  'incident:created',
  'status:changed',
  'incident:updated',
] as const;
export type IncidentEventName = (typeof INCIDENT_EVENT_NAMES)[number];

export interface AircraftPositionEvent extends AircraftPosition {
  incidentId: string;
  aircraftId: string;
}

export interface ServerToClientEvents extends Record<
  IncidentEventName,
  (incident: Incident) => void
> {
  'message:new': (message: Message) => void;
  'aircraft:position': (position: AircraftPositionEvent) => void;
  'alert:new': (alert: Alert) => void;
  /** An aircraft of the user's company was added, edited or removed. */
  'fleet:changed': () => void;
  /** The user's role, name or organization changed; the client renews its session. */
  'session:changed': () => void;
  /** Events may have been lost; the client refetches. */
  'sync:required': () => void;
}

type RoomRequest = (
  payload: { incidentId: string },
  acknowledge?: (result: { ok: boolean }) => void,
) => void;

/** In ascending order. */
export const REFETCH_PRIORITIES = ['low', 'normal', 'high'] as const;
export type RefetchPriority = (typeof REFETCH_PRIORITIES)[number];

/** Comm centers and teams with an incident go first, and active incidents before other data. */
export function getRefetchPriorities(orgKind: OrganizationKind, hasActiveIncidents: boolean) {
  return orgKind === 'transport_company' || hasActiveIncidents
    ? ({ urgentPriority: 'high', otherPriority: 'normal' } as const)
    : ({ urgentPriority: 'normal', otherPriority: 'low' } as const);
}

export interface ClientToServerEvents {
  'incident:join': RoomRequest;
  'incident:leave': RoomRequest;
  /** Acknowledged when the server has capacity for the client's refetch. */
  'sync:permit': (
    payload: { priority: RefetchPriority },
    acknowledge: (result: { ok: boolean }) => void,
  ) => void;
}
