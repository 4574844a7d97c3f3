import { checkInput, type FieldErrors } from '@delta/shared/schemas/fieldErrors';
import { setIn, useFormik, type FormikErrors, type FormikValues } from 'formik';
import { useState } from 'react';
import type * as z from 'zod';
import { newId } from '../services/ids';
import { RequestError } from '../services/RequestError';
import { useDraft } from './useDraft';

interface Options<Values, Schema extends z.ZodType> {
  /** The schema that the server checks too. It reads the values as typed. */
  schema: Schema;
  initialValues: Values;
  /** Turns the values into the schema's input, where the two differ. */
  toInput?(values: Values): unknown;
  /** With a name, what was typed survives Back, a restart and a failed save. */
  draftName?: string;
  /** `idempotencyKey` stays the same across retries, restarts included. */
  onSubmit(input: z.output<Schema>, context: { idempotencyKey: string; values: Values }): Promise<unknown>;
}

export interface FormState<Values extends FormikValues> {
  formik: ReturnType<typeof useFormik<Values>>;
  /** Why the last save failed. */
  failure: unknown;
  /** Present while the form shows a draft from earlier. */
  discardDraft: (() => void) | undefined;
}

export function useForm<Values extends FormikValues, Schema extends z.ZodType>(
  options: Options<Values, Schema>,
): FormState<Values> {
  const { schema, initialValues, toInput = (values) => values, draftName, onSubmit } = options;
  const [failure, setFailure] = useState<unknown>();
  const [idempotencyKey, setIdempotencyKey] = useState(newId);

  const formik = useFormik<Values>({
    initialValues,
    validate(values) {
      const checked = checkInput(schema, toInput(values));
      return checked.ok ? {} : nested(checked.fields);
    },
    async onSubmit(values, helpers) {
      setFailure(undefined);
      try {
        await onSubmit(schema.parse(toInput(values)), { idempotencyKey, values });
        helpers.resetForm({ values });
        setIdempotencyKey(newId());
        await draft.remove();
      } catch (error) {
        setFailure(error);
        if (error instanceof RequestError && error.fields) helpers.setErrors(nested(error.fields));
      }
    },
  });

  const draft = useDraft(draftName, formik.dirty ? formik.values : undefined, idempotencyKey, (stored) => {
    void formik.setValues({ ...initialValues, ...stored.values });
    setIdempotencyKey(stored.idempotencyKey);
  });

  function discardDraft(): void {
    formik.resetForm();
    setIdempotencyKey(newId());
    void draft.remove();
  }

  return { formik, failure, discardDraft: draft.restored ? discardDraft : undefined };
}

function nested<Values>(fields: FieldErrors): FormikErrors<Values> {
  return Object.entries(fields).reduce((errors, [path, code]) => setIn(errors, path, code), {});
}
