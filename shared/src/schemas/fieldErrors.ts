import type * as z from 'zod';

/** Maps a field's dotted path to an error code. */
export type FieldErrors = Record<string, string>;

export type Checked<Value> = { ok: true; value: Value } | { ok: false; fields: FieldErrors };

export function checkInput<Schema extends z.ZodType>(schema: Schema, input: unknown): Checked<z.output<Schema>> {
  const result = schema.safeParse(input);
  if (result.success) return { ok: true, value: result.data };
  const fields: FieldErrors = {};
  for (const issue of result.error.issues) fields[issue.path.join('.')] ??= codeOf(issue, input);
  return { ok: false, fields };
}

function codeOf(issue: z.core.$ZodIssue, input: unknown): string {
  if (/^[a-z_]+$/.test(issue.message)) return issue.message;
  if (issue.code === 'too_big') {
    if (issue.origin === 'string') return 'too_long';
    return issue.origin === 'array' ? 'too_many' : 'too_large';
  }
  if (issue.code === 'too_small') return issue.origin === 'number' ? 'too_small' : 'too_short';
  const value = issue.path.reduce<unknown>((parent, key) => (parent as Record<PropertyKey, unknown>)?.[key], input);
  return value === undefined || value === null || value === '' ? 'required' : 'invalid';
}
