import type { TransportMode } from './aircraft';

export const ORGANIZATION_KINDS = ['agency', 'hospital', 'transport_company'] as const;
export type OrganizationKind = (typeof ORGANIZATION_KINDS)[number];

export interface OrganizationContact {
  id: string;
  name: string;
  dispatchPhone: string;
}

export interface Organization extends OrganizationContact {
  kind: OrganizationKind;
  baseLat: number;
  baseLng: number;
  createdAt: string;
}

export interface TransportCompany extends OrganizationContact {
  availableAircraftCount: Record<TransportMode, number>;
}
