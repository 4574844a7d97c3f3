import * as z from 'zod';
import {
  clockTimeSchema,
  currencySchema,
  daySchema,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
} from './common';
import { costField, countField, optionalField, requiredTextField } from './fields';
import { stampFields } from './synced';

export const MAX_STAGES = 20;
/** Of a trip's name and a stage's label. */
export const MAX_NAME_LENGTH = 80;

export const stageInputSchema = z.object({
  id: idSchema.optional(),
  placeId: optionalField(idSchema),
  lat: latitudeSchema,
  lng: longitudeSchema,
  label: requiredTextField(MAX_NAME_LENGTH),
  mooringCost: costField,
  foodCost: costField,
  otherCost: costField,
  stayMinutes: optionalField(countField(0, 7 * 24 * 60)),
});

/** Stages count in the order of the array; `order` and a missing `id` follow from it. */
export const tripInputSchema = z.object({
  name: requiredTextField(MAX_NAME_LENGTH),
  date: daySchema,
  boatId: optionalField(idSchema),
  fuelPricePerLitre: costField,
  currency: currencySchema.default('ARS'),
  departureTime: optionalField(clockTimeSchema),
  people: optionalField(countField(1, 500)),
  stages: z
    .array(stageInputSchema)
    .max(MAX_STAGES)
    .transform((stages) => stages.map((stage, order) => ({ ...stage, id: stage.id ?? `stage-${order}`, order })))
    .refine((stages) => new Set(stages.map(({ id }) => id)).size === stages.length, 'repeated_stage'),
});
export type TripInput = z.output<typeof tripInputSchema>;
export type Stage = TripInput['stages'][number];

export const tripSchema = tripInputSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  createdAt: instantSchema,
  ...stampFields,
});
export type Trip = z.output<typeof tripSchema>;
