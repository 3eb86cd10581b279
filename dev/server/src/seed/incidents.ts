import type { IncidentStatus, MessageThread } from '@liftline/domain';

export interface SeedIncident {
  ageMinutes: number;
  status: IncidentStatus;
  requesterEmail: string;
  tailNumber: string;
  /** The body of `POST /incidents`, without `clientId` and `transportOrgId`. */
  request: object;
  messages?: { senderEmail: string; thread: MessageThread; body: string }[];
}

export const SPECIALIST_EMAIL = 'comm@summitair.example';

const ROLLOVER = {
  requesterEmail: 'ems@southpark.example',
  tailNumber: 'N412SA',
  request: {
    type: 'scene',
    mode: 'rotor',
    lat: 39.2047,
    lng: -105.9982,
    address: 'US-285 near Fairplay',
    stakeholder: { unitId: 'Medic 12', receivingFacility: 'Foothills Trauma Center' },
    scene: {
      patientCount: 1,
      ageGroup: 'adult',
      complaint: 'Trauma, rollover with extrication',
      weightKg: 82,
      hazards: 'Wires on the east side, traffic',
      lzNotes: 'Highway closed both ways',
      radioChannel: 'VFIRE21',
    },
    contact: { name: 'Marcus Reyes', phone: '719-555-0142' },
  },
};

const STROKE = {
  requesterEmail: 'dispatcher@southpark.example',
  tailNumber: 'N135SA',
  request: {
    type: 'scene',
    mode: 'rotor',
    lat: 39.0217,
    lng: -105.7958,
    address: 'US-24 at Hartsel',
    stakeholder: { unitId: 'Medic 7' },
    scene: {
      patientCount: 1,
      ageGroup: 'adult',
      complaint: 'Stroke, last seen well 40 min ago',
      radioChannel: 'VMED28',
    },
    contact: { name: 'Captain Ortiz', phone: '719-555-0177' },
  },
};

const TRANSFER = {
  requesterEmail: 'dispatcher@southpark.example',
  tailNumber: 'N208SA',
  request: {
    type: 'interfacility',
    mode: 'fixed',
    sendingHospital: { name: 'Valley General', lat: 38.5425, lng: -106.0101 },
    receivingHospital: { name: 'University Medical', lat: 39.7424, lng: -104.8416 },
    scene: { patientCount: 1, ageGroup: 'pediatric', complaint: 'Sepsis, intubated', weightKg: 24 },
    transfer: { acceptingPhysician: 'Dr. Amari', transferNotes: 'Pediatric ICU, bed 4' },
    contact: { name: 'ED charge nurse', phone: '719-555-0121' },
  },
};

const GROUND_TRANSFER = {
  requesterEmail: 'dispatcher@valleygeneral.example',
  tailNumber: 'CCT-1',
  request: { ...TRANSFER.request, mode: 'ground' },
};

const WEEKLY_HISTORY: Omit<SeedIncident, 'ageMinutes'>[] = [
  { ...STROKE, status: 'closed' },
  { ...ROLLOVER, status: 'declined' },
  { ...ROLLOVER, status: 'closed' },
  { ...GROUND_TRANSFER, status: 'closed' },
  { ...STROKE, status: 'cancelled' },
  { ...TRANSFER, status: 'closed' },
  { ...TRANSFER, requesterEmail: GROUND_TRANSFER.requesterEmail, status: 'closed' },
];

const CLOSED_INCIDENTS = [0, 1, 2, 3].flatMap((weekIndex) =>
  WEEKLY_HISTORY.map((incident, dayIndex) => ({
    ...incident,
    ageMinutes: (weekIndex * 7 + dayIndex + 1) * 1440 + dayIndex * 97,
  })),
);

/** Oldest first. */
export const SEED_INCIDENTS: SeedIncident[] = [
  ...CLOSED_INCIDENTS.reverse(),
  { ...TRANSFER, status: 'patient_loaded', ageMinutes: 72 },
  {
    ...ROLLOVER,
    status: 'en_route',
    ageMinutes: 9,
    messages: [
      {
        senderEmail: 'dispatcher@southpark.example',
        thread: 'team',
        body: 'Engine 3 will block the southbound lane.',
      },
      {
        senderEmail: SPECIALIST_EMAIL,
        thread: 'transport',
        body: 'N412SA has lifted. Any hazards at the LZ?',
      },
      {
        senderEmail: ROLLOVER.requesterEmail,
        thread: 'transport',
        body: 'Wires on the east side. Highway is closed both ways.',
      },
      {
        senderEmail: SPECIALIST_EMAIL,
        thread: 'transport',
        body: 'Copy. Crew will call you on VFIRE21 five minutes out.',
      },
    ],
  },
];
