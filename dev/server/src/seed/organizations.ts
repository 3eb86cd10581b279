import type { AircraftInput, Organization, PlaceInput, User } from '@liftline/domain';

// Organizations, people and facilities are invented. The coordinates are real places in Colorado.

export const SEED_PASSWORD = 'liftline-dev';

export interface SeedOrganization extends Omit<Organization, 'id' | 'createdAt'> {
  users: Pick<User, 'name' | 'email' | 'role'>[];
  aircraft?: AircraftInput[];
  places?: PlaceInput[];
}

function describeLandingZone(name: string, lat: number, lng: number, notes: string): PlaceInput {
  return { kind: 'landing_zone', name, lat, lng, address: '', notes };
}

function describeHospital(name: string, lat: number, lng: number, address: string): PlaceInput {
  return { kind: 'hospital', name, lat, lng, address, notes: '' };
}

const CENTENNIAL_BASE = { base: 'Centennial base', baseLat: 39.5701, baseLng: -104.8493 };
const FRISCO_BASE = { base: 'Frisco base', baseLat: 39.5689, baseLng: -106.0803 };

export const SEED_ORGANIZATIONS = {
  agency: {
    name: 'South Park EMS',
    kind: 'agency',
    baseLat: 39.2247,
    baseLng: -106.002,
    dispatchPhone: '719-555-0110',
    users: [
      { name: 'Dana Whitfield', email: 'dispatcher@southpark.example', role: 'dispatcher' },
      { name: 'Marcus Reyes', email: 'ems@southpark.example', role: 'ems' },
      { name: 'Priya Raman', email: 'admin@southpark.example', role: 'admin' },
    ],
    places: [
      describeLandingZone('Fairplay Fairgrounds LZ', 39.2318, -105.9957, 'Gravel lot, wires east'),
      describeLandingZone(
        'Alma Ball Field LZ',
        39.2839,
        -106.0628,
        'Grass, light poles on the north side',
      ),
      describeLandingZone('Como Depot LZ', 39.3161, -105.8928, 'Open meadow, gusty after noon'),
      describeLandingZone('Hartsel Fire Station LZ', 39.0217, -105.7958, 'Paved pad with windsock'),
      describeLandingZone(
        'Kenosha Pass Pullout LZ',
        39.4133,
        -105.7567,
        'Close both lanes of US-285',
      ),
      describeHospital('Fairplay Medical Center', 39.2155, -105.9902, 'Castello Ave, Fairplay, CO'),
    ],
  },
  hospital: {
    name: 'Valley General Hospital',
    kind: 'hospital',
    baseLat: 38.5425,
    baseLng: -106.0101,
    dispatchPhone: '719-555-0120',
    users: [
      { name: 'Helen Okafor', email: 'dispatcher@valleygeneral.example', role: 'dispatcher' },
      { name: 'Tom Lindqvist', email: 'admin@valleygeneral.example', role: 'admin' },
    ],
  },
  firstCompany: {
    name: 'Summit Air Medical',
    kind: 'transport_company',
    baseLat: 39.5701,
    baseLng: -104.8493,
    dispatchPhone: '303-555-0130',
    users: [
      { name: 'Casey Morgan', email: 'comm@summitair.example', role: 'comm_specialist' },
      { name: 'Jordan Ellis', email: 'admin@summitair.example', role: 'admin' },
    ],
    aircraft: [
      { tailNumber: 'N412SA', mode: 'rotor', cruiseSpeedKnots: 125, ...CENTENNIAL_BASE },
      { tailNumber: 'N135SA', mode: 'rotor', cruiseSpeedKnots: 120, ...FRISCO_BASE },
      {
        tailNumber: 'N407SA',
        mode: 'rotor',
        cruiseSpeedKnots: 120,
        base: 'Rifle base',
        baseLat: 39.5263,
        baseLng: -107.7269,
      },
      { tailNumber: 'N208SA', mode: 'fixed', cruiseSpeedKnots: 260, ...CENTENNIAL_BASE },
      { tailNumber: 'N350SA', mode: 'fixed', cruiseSpeedKnots: 290, ...CENTENNIAL_BASE },
      { tailNumber: 'CCT-1', mode: 'ground', cruiseSpeedKnots: 35, ...FRISCO_BASE },
    ],
    places: [
      describeHospital('Valley General', 38.5425, -106.0101, 'Rush Dr, Salida, CO'),
      describeHospital('University Medical', 39.7424, -104.8416, 'E 16th Ave, Aurora, CO'),
      describeHospital('Foothills Trauma Center', 39.7166, -105.1294, 'W 2nd Pl, Lakewood, CO'),
      describeHospital(
        'Front Range Children’s',
        38.9672,
        -104.7549,
        'Briargate Pkwy, Colorado Springs, CO',
      ),
    ],
  },
  secondCompany: {
    name: 'Pikes Peak LifeFlight',
    kind: 'transport_company',
    baseLat: 38.8058,
    baseLng: -104.7008,
    dispatchPhone: '719-555-0140',
    users: [
      { name: 'Sam Takeda', email: 'comm@pikespeak.example', role: 'comm_specialist' },
      { name: 'Lena Brandt', email: 'admin@pikespeak.example', role: 'admin' },
    ],
    aircraft: [
      {
        tailNumber: 'N719PP',
        mode: 'rotor',
        cruiseSpeedKnots: 130,
        base: 'Colorado Springs base',
        baseLat: 38.8058,
        baseLng: -104.7008,
      },
    ],
  },
  /** Has no incidents, for trying the empty states. */
  newAgency: {
    name: 'Blue River Fire',
    kind: 'agency',
    baseLat: 40.0589,
    baseLng: -106.3889,
    dispatchPhone: '970-555-0150',
    users: [
      { name: 'Alex Navarro', email: 'dispatcher@blueriver.example', role: 'dispatcher' },
      { name: 'Ruth Calloway', email: 'admin@blueriver.example', role: 'admin' },
    ],
  },
} satisfies Record<string, SeedOrganization>;
