/**
 * Input fields, declared once for forms and server. Each takes what people type as well as clean
 * JSON, and fails with a code that the app translates.
 */
import * as z from 'zod';
import { parseAmount, parseMeasure } from '../rules/numbers';
import { cleanPhone, dialNumber } from '../rules/phones';

const MAX_AMOUNT = 1e12;
const MAX_TYPED_LENGTH = 40;

export const textField = (maxLength: number): z.ZodString => z.string().trim().max(maxLength);
export const requiredTextField = (maxLength: number): z.ZodString => textField(maxLength).min(1, 'required');

function typedNumber(parse: (typed: string) => number | null, range: z.ZodNumber): z.ZodType<number, number | string> {
  return z
    .union([z.number(), z.string().max(MAX_TYPED_LENGTH)])
    .transform((value, context) => {
      if (typeof value === 'number') return value;
      const parsed = parse(value);
      if (parsed === null) context.addIssue(value.trim() ? 'not_a_number' : 'required');
      return parsed ?? z.NEVER;
    })
    .pipe(range);
}

export const priceField = typedNumber(parseAmount, z.number().positive('not_positive').max(MAX_AMOUNT));

export const costField = blankAs(0, typedNumber(parseAmount, z.number().min(0, 'negative').max(MAX_AMOUNT)));

export const countField = (min: number, max: number): z.ZodType<number, number | string> =>
  typedNumber(parseAmount, z.number().int('not_whole').min(min).max(max));

export const measureField = (max: number): z.ZodType<number, number | string> =>
  typedNumber(parseMeasure, z.number().positive('not_positive').max(max));

export const phoneField = z
  .string()
  .max(MAX_TYPED_LENGTH)
  .transform(cleanPhone)
  .refine((phone) => dialNumber(phone) !== null, 'invalid_phone');

export const emailField = requiredTextField(254).toLowerCase().pipe(z.email('invalid_email'));

/** A field that may be left out or empty, which both give null. */
export function optionalField<Output, Input>(
  field: z.ZodType<Output, Input>,
): z.ZodType<Output | null, Input | '' | null | undefined> & { _zod: { optin: 'optional' } } {
  return blankAs(null, field);
}

function blankAs<Blank extends null | number, Output, Input>(
  blank: Blank,
  field: z.ZodType<Output, Input>,
): z.ZodType<Output | Blank, Input | '' | null | undefined> & { _zod: { optin: 'optional' } } {
  const isBlank = (value: unknown): boolean => typeof value === 'string' && value.trim() === '';
  return z
    .preprocess((value: Input | '' | null) => (isBlank(value) ? null : value), field.nullable())
    .transform((value) => value ?? blank)
    .prefault(null) as never;
}

export const contactFields = {
  phone: optionalField(phoneField),
  messageNumber: optionalField(phoneField),
  email: optionalField(emailField),
};

export interface Contacts {
  phone: string | null;
  messageNumber: string | null;
  email: string | null;
}

export function hasContact({ phone, messageNumber, email }: Contacts): boolean {
  return Boolean(phone ?? messageNumber ?? email);
}

export const CONTACT_REQUIRED = { path: ['phone'], message: 'contact_required' };

/** The body of a PATCH: any of the record's fields, checked by its full schema once merged with the record. */
export function patchOf<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodType<Record<string, unknown>, Partial<z.input<z.ZodObject<Shape>>>> {
  const fields = Object.keys(shape).map((name) => [name, z.unknown().optional()]);
  return z.object(Object.fromEntries(fields)) as never;
}
