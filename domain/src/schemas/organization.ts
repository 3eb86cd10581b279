import { z } from 'zod';
import type { TransportMode } from './aircraft';
import {
  createPhoneSchema,
  createRequiredTextSchema,
  latitudeSchema,
  longitudeSchema,
  MAX_NAME_LENGTH,
} from './fields';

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

/** A transport company that an organization requests from, or a requester that a company serves. */
export interface LinkedOrganization extends OrganizationContact {
  kind: OrganizationKind;
}

export const organizationSettingsSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter the organization name'),
  baseLat: latitudeSchema,
  baseLng: longitudeSchema,
  dispatchPhone: createPhoneSchema('Enter a dispatch number with 7 to 15 digits'),
});
export type OrganizationSettings = z.infer<typeof organizationSettingsSchema>;

export const organizationUpdateSchema = organizationSettingsSchema.partial();
export type OrganizationUpdate = z.infer<typeof organizationUpdateSchema>;
