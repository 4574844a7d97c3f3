import * as z from 'zod';
import { idSchema } from './common';
import { optionalField, phoneField, requiredTextField, textField } from './fields';

/** No more than one default page, so a phone always gets the whole list in one reply. */
export const MAX_EMERGENCY_CONTACTS = 20;

export const EMERGENCY_KINDS = ['coast_guard', 'assistance'] as const;

const orderSchema = z.number().int().min(0).max(1_000_000);

/** `label` and `note` are Spanish, and stand in for a missing English one. */
export const emergencyContactInputSchema = z.object({
  label: requiredTextField(60),
  labelEn: optionalField(textField(60)),
  note: optionalField(textField(120)),
  noteEn: optionalField(textField(120)),
  kind: z.enum(EMERGENCY_KINDS),
  phone: phoneField,
  /** Left out, a new contact goes last and an existing one keeps its place. */
  order: orderSchema.optional(),
  active: z.boolean().default(true),
});
export type EmergencyContactInput = z.output<typeof emergencyContactInputSchema>;

export const emergencyContactSchema = emergencyContactInputSchema.extend({ id: idSchema, order: orderSchema });
export type EmergencyContact = z.output<typeof emergencyContactSchema>;
