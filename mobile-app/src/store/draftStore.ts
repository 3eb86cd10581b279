import type {
  AgeGroup,
  Contact,
  Coordinates,
  IncidentType,
  NamedLocation,
  ReasonCategory,
  Stakeholder,
  Transfer,
  TransportMode,
  Turndown,
} from '@liftline/domain';
import { openPersistedStore, type UserStorage } from './userStorage';

export interface Pin extends Coordinates {
  /** Set when the pin is the phone's own position. */
  accuracyMeters?: number | null;
  /** Set when the pin comes from a search result. */
  place?: NamedLocation;
}

/** The request form's values. Numbers are held as typed, so that invalid input is kept. */
export interface RequestValues {
  type: IncidentType;
  mode: TransportMode;
  transportOrgId: string;
  pin: Pin | null;
  address: string;
  isAddressTyped: boolean;
  /** The pin that `address` was sent with. The address may have been typed, so it is kept nearby. */
  sentPin?: Coordinates;
  sendingHospital: NamedLocation | null;
  receivingHospital: NamedLocation | null;
  stakeholder: Stakeholder;
  scene: {
    patientCount: string;
    ageGroup: AgeGroup;
    complaint: string;
    weight: { text: string; unit: 'kg' | 'lb' };
    hazards: string;
    lzNotes: string;
    radioChannel: string;
  };
  contact: Contact;
  transfer: Transfer;
  turndown: { isReported: boolean; category: ReasonCategory | ''; reason: string };
  /** Set by "Request again". */
  previousIncident: { id: string; turndowns: Turndown[]; wasPatientLoaded: boolean } | null;
}

export type RequestStep = 1 | 2 | 3 | 4;

export interface Draft {
  clientId: string;
  step: RequestStep;
  payload: RequestValues;
  createdAt: string;
  savedAt: string;
  /** True from the send until its outcome is known. The request may exist meanwhile. */
  isLocked: boolean;
  /** True once the server has reported that an earlier send did not arrive. */
  wasUnlocked: boolean;
}

export function openDraftStore(storage: UserStorage) {
  return openPersistedStore<{ draft: Draft | null }>(storage, 'draft', { draft: null });
}

type DraftStore = Awaited<ReturnType<typeof openDraftStore>>;

/** Has no effect once the draft with `clientId` has been sent, discarded or replaced. */
export function updateDraft(
  draftStore: DraftStore,
  clientId: string,
  changes: Partial<Draft>,
): void {
  const { draft } = draftStore.getState();
  if (draft?.clientId === clientId) {
    draftStore.setState({ draft: { ...draft, ...changes } });
  }
}

/** A locked draft stays exactly as it was sent. */
export function saveDraftProgress(
  draftStore: DraftStore,
  clientId: string,
  progress: Partial<Pick<Draft, 'step' | 'payload'>>,
): void {
  if (!draftStore.getState().draft?.isLocked) {
    updateDraft(draftStore, clientId, { ...progress, savedAt: new Date().toISOString() });
  }
}
