import {
  categorizedReasonSchema,
  contactSchema,
  sceneSchema,
  stakeholderSchema,
  transferSchema,
} from '@liftline/domain';
import { z } from 'zod';
import type { RequestValues } from '@/store/draftStore';
import { parseWeightKg } from './weight';

/** Converts the typed values of step 3, and validates them with the server's own field schemas. */
export const detailsSchema = z.preprocess(
  ({ type, stakeholder, scene, contact, transfer, turndown }: RequestValues) => ({
    stakeholder,
    scene: {
      ...scene,
      patientCount: Number(scene.patientCount),
      weight: parseWeightKg(scene.weight),
    },
    contact,
    transfer: type === 'interfacility' ? transfer : null,
    turndown: turndown.isReported ? turndown : undefined,
  }),
  z.object({
    stakeholder: stakeholderSchema,
    // The key `weight` gives the error the path of the form's field.
    scene: sceneSchema
      .omit({ weightKg: true })
      .extend({ weight: sceneSchema.shape.weightKg })
      .transform(({ weight, ...scene }) => ({ ...scene, weightKg: weight })),
    contact: contactSchema,
    transfer: transferSchema.nullable(),
    turndown: categorizedReasonSchema.optional(),
  }),
);
