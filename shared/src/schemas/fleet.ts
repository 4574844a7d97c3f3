import * as z from 'zod';
import { currencySchema, idSchema, photoUrlSchema } from './common';
import { countField, optionalField, priceField, requiredTextField } from './fields';

export const MAX_FLEET_SIZE = 50;

export const fleetItemSchema = z.object({
  id: idSchema,
  businessId: idSchema,
  name: z.string(),
  boatType: z.string(),
  capacity: z.number(),
  photoUrl: z.string().nullable(),
  pricePerHour: z.number().nullable(),
  priceHalfDay: z.number().nullable(),
  priceDay: z.number().nullable(),
  currency: currencySchema,
});
export type FleetItem = z.infer<typeof fleetItemSchema>;

export const fleetItemInputSchema = z.object({
  name: requiredTextField(80),
  boatType: requiredTextField(40),
  capacity: countField(1, 500),
  photoUrl: optionalField(photoUrlSchema),
  pricePerHour: optionalField(priceField),
  priceHalfDay: optionalField(priceField),
  priceDay: optionalField(priceField),
  currency: currencySchema,
});
export type FleetItemInput = z.output<typeof fleetItemInputSchema>;
