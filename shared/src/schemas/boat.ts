import * as z from 'zod';
import { idSchema, instantSchema, photoUrlSchema } from './common';
import { measureField, optionalField, requiredTextField, textField } from './fields';
import { stampFields } from './synced';

export const boatInputSchema = z.object({
  name: requiredTextField(80),
  registration: optionalField(textField(40)),
  boatType: textField(40).default(''),
  lengthM: optionalField(measureField(150)),
  engine: optionalField(textField(80)),
  fuelLph: optionalField(measureField(2000)),
  cruiseKnots: optionalField(measureField(100)),
  tankLitres: optionalField(measureField(50_000)),
  photoUrl: optionalField(photoUrlSchema),
});
export type BoatInput = z.output<typeof boatInputSchema>;

export const boatSchema = boatInputSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  createdAt: instantSchema,
  ...stampFields,
});
export type Boat = z.output<typeof boatSchema>;
