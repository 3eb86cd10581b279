import type {
  AgeGroup,
  OrganizationKind,
  PlaceKind,
  ReasonCategory,
  Role,
  TransportMode,
} from '@liftline/domain';

export const ROLE_LABELS: Record<Role, string> = {
  dispatcher: 'Dispatcher',
  ems: 'EMS',
  comm_specialist: 'Communications Specialist',
  admin: 'Administrator',
};

export const ORGANIZATION_KIND_LABELS: Record<OrganizationKind, string> = {
  agency: 'Agency',
  hospital: 'Hospital',
  transport_company: 'Transport company',
};

export const AGE_GROUP_LABELS: Record<AgeGroup, string> = {
  adult: 'Adult',
  pediatric: 'Pediatric',
  neonate: 'Neonate',
};

export const PLACE_KIND_LABELS: Record<PlaceKind, string> = {
  landing_zone: 'Landing zone',
  hospital: 'Hospital',
};

export const CATEGORY_LABELS: Record<ReasonCategory, string> = {
  weather: 'Weather',
  no_aircraft: 'No aircraft',
  maintenance: 'Maintenance',
  crew: 'Crew',
  landing_zone: 'Landing zone',
  other: 'Other',
};

export const REQUEST_FIELD_LABELS: Record<string, string | undefined> = {
  pin: 'Pin',
  address: 'Address',
  place: 'Saved place',
  sendingHospital: 'Sending hospital',
  receivingHospital: 'Receiving hospital',
  'stakeholder.agency': 'Requesting agency',
  'stakeholder.unitId': 'Unit ID',
  'stakeholder.receivingFacility': 'Receiving facility',
  'scene.patientCount': 'Patient count',
  'scene.ageGroup': 'Age group',
  'scene.complaint': 'Chief complaint',
  'scene.weightKg': 'Weight',
  'scene.hazards': 'Hazards',
  'scene.lzNotes': 'LZ notes',
  'scene.radioChannel': 'Radio channel',
  'contact.name': 'Contact name',
  'contact.phone': 'Callback phone',
  'transfer.acceptingPhysician': 'Accepting physician',
  'transfer.transferNotes': 'Transfer notes',
};

export const THREAD_LABELS = { transport: 'Transport team', team: 'My team' };

export function getSiteNotesLabel(mode: TransportMode): string {
  return mode === 'ground' ? 'Access notes' : 'LZ notes';
}

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

/** Turns a label table into options, in the table's order or in the order of `values`. */
export function listOptions<Value extends string>(
  labels: Record<Value, string>,
  values: readonly Value[] = Object.keys(labels) as Value[],
): Option<Value>[] {
  return values.map((value) => ({ value, label: labels[value] }));
}
