import { checkInput, type FieldErrors } from '@delta/shared/schemas/fieldErrors';
import type * as z from 'zod';

/** A refusal. The app translates `code`; `message` is for people reading the API. */
export class ApiError extends Error {
  constructor(
    readonly status: 400 | 401 | 403 | 404 | 409 | 413 | 422 | 429 | 503,
    readonly code: string,
    message: string,
    readonly fields?: FieldErrors,
  ) {
    super(message);
  }
}

/** Also the answer for someone else's private record, so that its existence stays private. */
export function notFound(): ApiError {
  return new ApiError(404, 'not_found', 'There is no such record.');
}

export function notOwner(): ApiError {
  return new ApiError(403, 'not_owner', 'Only its owner can do that.');
}

export function invalidFields(fields: FieldErrors): ApiError {
  return new ApiError(422, 'invalid_fields', `Check these fields: ${Object.keys(fields).join(', ')}.`, fields);
}

export function unavailable(): ApiError {
  return new ApiError(503, 'unavailable', 'The database is not available; try again shortly.');
}

export function validated<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const checked = checkInput(schema, input);
  if (!checked.ok) throw invalidFields(checked.fields);
  return checked.value;
}
