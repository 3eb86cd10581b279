import { z } from 'zod';
import { INCIDENT_STATUSES } from '../status';
import {
  createIntegerSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  shortTextSchema,
} from './fields';
import {
  categorizedReasonSchema,
  contactSchema,
  sceneSchema,
  stakeholderSchema,
  transferSchema,
  unlistedHospitalSchema,
} from './incidentRequest';

export const MAX_ETA_MINUTES = 600;

export const assignmentSchema = z.object({
  aircraftId: idSchema,
  etaMinutes: createIntegerSchema(1, MAX_ETA_MINUTES, 'Enter an ETA from 1 to 600 minutes'),
});
export type Assignment = z.infer<typeof assignmentSchema>;

/** `expectedAircraftId` keeps an outdated form from undoing a colleague's swap. */
export const reassignmentSchema = assignmentSchema.extend({
  expectedAircraftId: idSchema.nullish(),
});
export type Reassignment = z.infer<typeof reassignmentSchema>;

export const statusChangeSchema = z.discriminatedUnion('status', [
  assignmentSchema.extend({ status: z.literal('accepted') }),
  z.object({
    status: z.literal('declined'),
    declineReason: categorizedReasonSchema.shape.reason,
    declineCategory: categorizedReasonSchema.shape.category.default('other'),
  }),
  z.object({ status: z.enum(INCIDENT_STATUSES).exclude(['accepted', 'declined']) }),
]);
export type StatusChange = z.infer<typeof statusChangeSchema>;

/** `version` is the version of the incident that the user saw. */
export const acknowledgementSchema = z.object({ version: z.int32().positive() });

/** A change may name the version that the user saw, so that it acknowledges nothing newer. */
export const seenVersionSchema = acknowledgementSchema
  .partial()
  .transform(({ version }) => version);

export const incidentUpdateSchema = z
  .object({
    lat: latitudeSchema,
    lng: longitudeSchema,
    address: shortTextSchema,
    placeId: idSchema.nullable(),
    sendingHospitalId: idSchema,
    sendingHospital: unlistedHospitalSchema,
    receivingHospitalId: idSchema,
    receivingHospital: unlistedHospitalSchema,
    stakeholder: stakeholderSchema.partial(),
    scene: sceneSchema.partial(),
    contact: contactSchema.partial(),
    transfer: transferSchema.partial(),
  })
  .partial()
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    path: ['lng'],
    message: 'lat and lng must be sent together',
  });
export type IncidentUpdate = z.infer<typeof incidentUpdateSchema>;
