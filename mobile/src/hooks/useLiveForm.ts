import { typedNumber } from '@delta/shared/rules/numbers';
import { checkInput } from '@delta/shared/schemas/fieldErrors';
import { useFormik } from 'formik';
import { useRef } from 'react';
import type * as z from 'zod';
import { useFormat } from './useFormat';

type Stored = string | number | null;

interface LiveField {
  value: string;
  error: string | undefined;
  onChangeText(text: string): void;
  onBlur(): void;
}

/**
 * Text fields over a record that is saved as it is typed. The form holds only the text being typed, so the other
 * fields follow the record. Text that cannot be read stays in its field, and the record keeps its earlier value.
 */
export function useLiveForm<Name extends string, Values extends Record<Name, Stored>>(
  fields: Record<Name, z.ZodType<Stored>>,
  stored: Values,
  save: (changes: Partial<Values>) => void,
): (name: Name) => LiveField {
  const format = useFormat();
  const beforeTyping = useRef(new Map<Name, Stored>());
  const { values, touched, setFieldValue, setFieldTouched } = useFormik<Record<string, string | undefined>>({
    initialValues: {},
    validateOnChange: false,
    onSubmit() {},
  });

  return (name) => {
    const typed = values[name];
    const current: Stored = stored[name];
    const checked = typed === undefined ? undefined : checkInput(fields[name], typed);
    return {
      value: typed ?? (typeof current === 'string' ? current : typedNumber(current || null, format)),
      error: touched[name] && checked && !checked.ok ? checked.fields[''] : undefined,
      onChangeText(text) {
        if (typed === undefined) beforeTyping.current.set(name, current);
        void setFieldValue(name, text);
        const read = checkInput(fields[name], text);
        const value = read.ok ? read.value : beforeTyping.current.get(name);
        if (value !== current) save({ [name]: value } as Partial<Values>);
      },
      onBlur() {
        void setFieldTouched(name, checked?.ok === false, false);
        if (checked?.ok) void setFieldValue(name, undefined);
      },
    };
  };
}
