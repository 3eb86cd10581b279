import { z } from 'zod';
import { INCIDENT_STATUSES, type IncidentStatus } from '../status';
import type { AircraftPosition, TransportMode } from './aircraft';
import { shortTextSchema, type Coordinates } from './fields';
import type {
  CategorizedReason,
  Contact,
  IncidentType,
  ReasonCategory,
  Scene,
  Stakeholder,
  Transfer,
} from './incidentRequest';
import type { OrganizationContact } from './organization';
import { pageQuerySchema } from './pagination';
import type { NamedLocation } from './place';

export const RECENT_INCIDENT_DAYS = 30;

export const incidentListQuerySchema = pageQuerySchema.extend({
  scope: z.enum(['active', 'recent']).default('active'),
  status: z.enum(INCIDENT_STATUSES).optional(),
  q: shortTextSchema.optional(),
  clientId: shortTextSchema.min(1).optional(),
});
export type IncidentListQuery = z.infer<typeof incidentListQuerySchema>;

/** The five events that the other organization must acknowledge. */
export type AcknowledgementCause = 'requested' | 'declined' | 'aborted' | 'cancelled' | 'pin_moved';

export interface PendingAcknowledgement {
  /** The organization that has yet to acknowledge. */
  orgId: string;
  cause: AcknowledgementCause;
  createdAt: string;
}

export interface IncidentEventData {
  /** Set by accept, reassignment and abort. */
  tailNumber?: string;
  /** Set by accept and reassignment. */
  base?: string;
  etaMinutes?: number;
  /** Set by a reassignment that swaps the aircraft. */
  previousTailNumber?: string;
  /** Set by decline and abort. */
  category?: ReasonCategory;
  reason?: string;
  /** Set by an acknowledgement. */
  cause?: AcknowledgementCause;
  /** Set by a details update: paths such as `pin` and `scene.hazards`. */
  changedFields?: string[];
}

export interface IncidentEvent {
  id: string;
  incidentId: string;
  kind: 'status' | 'acknowledged' | 'reassigned' | 'aborted' | 'details_updated';
  /** The incident's status after the event. */
  status: IncidentStatus;
  byUserId: string;
  byUserName: string;
  byOrgId: string;
  at: string;
  /** The assigned aircraft's last reported position at the time of the event. */
  lat: number | null;
  lng: number | null;
  eventData: IncidentEventData;
}

export interface Turndown extends CategorizedReason {
  /** Null for an operator outside Liftline, reported by the requester. */
  organizationName: string | null;
}

export interface Incident extends Coordinates {
  id: string;
  number: string;
  clientId: string;
  /** Incremented by every change. A client keeps the copy with the highest version. */
  version: number;
  requestingOrgId: string;
  requestingOrg: OrganizationContact;
  transportOrgId: string;
  transportOrg: OrganizationContact;
  createdBy: string;
  type: IncidentType;
  mode: TransportMode;
  status: IncidentStatus;
  address: string;
  placeId: string | null;
  sendingHospitalId: string | null;
  receivingHospitalId: string | null;
  /** `place` and both hospitals are copies, unaffected by later edits to the saved place. */
  place: NamedLocation | null;
  sendingHospital: NamedLocation | null;
  receivingHospital: NamedLocation | null;
  stakeholder: Stakeholder;
  scene: Scene;
  contact: Contact;
  transfer: Transfer | null;
  aircraftId: string | null;
  aircraft: { id: string; tailNumber: string; position: AircraftPosition | null } | null;
  etaMinutes: number | null;
  estimatedArrivalAt: string | null;
  declineReason: string | null;
  declineCategory: ReasonCategory | null;
  abort: (CategorizedReason & { abortedAt: string }) | null;
  priorTurndown: CategorizedReason | null;
  turndowns: Turndown[];
  previousIncidentId: string | null;
  nextIncidentId: string | null;
  pendingAcknowledgements: PendingAcknowledgement[];
  /** Oldest first. */
  events: IncidentEvent[];
  createdAt: string;
  updatedAt: string;
  closedAt: string | null;
}
