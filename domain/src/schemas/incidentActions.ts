import { z } from 'zod';
import { INCIDENT_STATUSES } from '../status';
import { createIntegerSchema, idSchema } from './fields';
import { categorizedReasonSchema } from './incidentRequest';

export const MAX_ETA_MINUTES = 600;

export const assignmentSchema = z.object({
  aircraftId: idSchema,
  etaMinutes: createIntegerSchema(1, MAX_ETA_MINUTES, 'Enter an ETA from 1 to 600 minutes'),
});
export type Assignment = z.infer<typeof assignmentSchema>;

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
