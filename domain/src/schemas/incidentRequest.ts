import { z } from 'zod';
import { TRANSPORT_MODES } from './aircraft';
import {
  clientIdSchema,
  coordinatesSchema,
  createIntegerSchema,
  createPhoneSchema,
  createRequiredTextSchema,
  idSchema,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  notesSchema,
  shortTextSchema,
} from './fields';

export const INCIDENT_TYPES = ['scene', 'interfacility'] as const;
export type IncidentType = (typeof INCIDENT_TYPES)[number];

export const AGE_GROUPS = ['adult', 'pediatric', 'neonate'] as const;
export type AgeGroup = (typeof AGE_GROUPS)[number];

export const REASON_CATEGORIES = [
  'weather',
  'no_aircraft',
  'maintenance',
  'crew',
  'landing_zone',
  'other',
] as const;
export type ReasonCategory = (typeof REASON_CATEGORIES)[number];

export const MAX_PATIENT_COUNT = 10;

/** Why an operator declined, aborted or turned down a transport. */
export const categorizedReasonSchema = z.object({
  category: z.enum(REASON_CATEGORIES, 'Choose a category'),
  reason: createRequiredTextSchema(MAX_NOTES_LENGTH, 'Enter a reason'),
});
export type CategorizedReason = z.infer<typeof categorizedReasonSchema>;

// The section schemas have no defaults, so that a partial update leaves omitted fields alone.
export const stakeholderSchema = z.object({
  agency: shortTextSchema,
  unitId: shortTextSchema,
  receivingFacility: shortTextSchema,
});
export type Stakeholder = z.infer<typeof stakeholderSchema>;

export const sceneSchema = z.object({
  patientCount: createIntegerSchema(1, MAX_PATIENT_COUNT, 'Enter 1 to 10 patients'),
  ageGroup: z.enum(AGE_GROUPS, 'Choose an age group'),
  complaint: createRequiredTextSchema(200, 'Enter the chief complaint'),
  weightKg: createIntegerSchema(1, 300, 'Enter a weight from 1 to 300 kg (2 to 661 lb)').nullable(),
  hazards: notesSchema,
  lzNotes: notesSchema,
  radioChannel: shortTextSchema,
});
export type Scene = z.infer<typeof sceneSchema>;

export const contactSchema = z.object({
  name: shortTextSchema,
  phone: createPhoneSchema('Enter a callback number with 7 to 15 digits'),
});
export type Contact = z.infer<typeof contactSchema>;

export const transferSchema = z.object({
  acceptingPhysician: shortTextSchema,
  transferNotes: notesSchema,
});
export type Transfer = z.infer<typeof transferSchema>;

export const unlistedHospitalSchema = coordinatesSchema.extend({
  name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter the hospital’s name'),
  address: shortTextSchema.default(''),
});
export type UnlistedHospital = z.infer<typeof unlistedHospitalSchema>;

const baseRequestSchema = z.object({
  clientId: clientIdSchema,
  transportOrgId: idSchema,
  mode: z.enum(TRANSPORT_MODES, 'Choose a transport mode'),
  stakeholder: stakeholderSchema
    .partial()
    .prefault({})
    .transform((stakeholder) => ({
      agency: '',
      unitId: '',
      receivingFacility: '',
      ...stakeholder,
    })),
  scene: sceneSchema
    .partial({ weightKg: true, hazards: true, lzNotes: true, radioChannel: true })
    .transform((scene) => ({
      weightKg: null,
      hazards: '',
      lzNotes: '',
      radioChannel: '',
      ...scene,
    })),
  contact: contactSchema.partial({ name: true }).transform((contact) => ({ name: '', ...contact })),
  priorTurndown: categorizedReasonSchema.optional(),
  previousIncidentId: idSchema.optional(),
});

const sceneRequestSchema = baseRequestSchema.extend({
  type: z.literal('scene'),
  ...coordinatesSchema.shape,
  address: shortTextSchema.default(''),
  placeId: idSchema.optional(),
});

const transferRequestSchema = baseRequestSchema
  .extend({
    type: z.literal('interfacility'),
    sendingHospitalId: idSchema.optional(),
    sendingHospital: unlistedHospitalSchema.optional(),
    receivingHospitalId: idSchema.optional(),
    receivingHospital: unlistedHospitalSchema.optional(),
    transfer: transferSchema
      .partial()
      .prefault({})
      .transform((transfer) => ({ acceptingPhysician: '', transferNotes: '', ...transfer })),
  })
  .refine((request) => Boolean(request.sendingHospitalId) !== Boolean(request.sendingHospital), {
    path: ['sendingHospitalId'],
    message: 'Choose one sending hospital',
  })
  .refine(
    (request) => Boolean(request.receivingHospitalId) !== Boolean(request.receivingHospital),
    {
      path: ['receivingHospitalId'],
      message: 'Choose one receiving hospital',
    },
  );

export const incidentRequestSchema = z.discriminatedUnion('type', [
  sceneRequestSchema,
  transferRequestSchema,
]);
/** A request as a client sends it. */
export type IncidentRequestBody = z.input<typeof incidentRequestSchema>;
/** A validated request, with defaults applied. */
export type IncidentRequest = z.output<typeof incidentRequestSchema>;
