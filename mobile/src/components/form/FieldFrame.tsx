import { useField, useFormikContext } from 'formik';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { codeText } from '../../i18n/errorText';
import { classes } from '../../theme/classes';
import { Text } from '../ui/Text';

export interface FrameProps {
  label: string;
  hint?: string;
  /** An error code. */
  error?: string;
  className?: string;
}

// No line height on phones: iOS would set a one-line field's text low, and wrap it out of sight.
export const INPUT_CLASSES =
  'min-h-12 rounded-control border border-outline bg-card px-3 py-2 font-regular text-[1rem] text-ink web:leading-6';

/** A field's label above it, and its error or hint below. */
export function FieldFrame({ label, hint, error, className, children }: PropsWithChildren<FrameProps>): ReactElement {
  return (
    <View className={classes('gap-1', className)}>
      <Text variant="label">{label}</Text>
      {children}
      {error || hint ? (
        <Text variant="detail" role={error ? 'alert' : undefined} className={error ? 'text-danger' : undefined}>
          {error ? codeText(error) : hint}
        </Text>
      ) : null}
    </View>
  );
}

interface FormField<Value> {
  value: Value;
  onChange(value: Value): void;
  onBlur(): void;
  error: string | undefined;
}

/** Binds an input to the surrounding form. A filled field shows its error once left; an empty one, once the form is sent. */
export function useFormField<Value>(name: string): FormField<Value> {
  const [{ value }, { error, touched }, { setValue, setTouched }] = useField<Value>(name);
  const isShown = useFormikContext().submitCount > 0 || (touched && value !== '');
  return {
    value,
    onChange: (next) => void setValue(next),
    onBlur: () => void setTouched(true, false),
    error: isShown ? firstCode(error) : undefined,
  };
}

function firstCode(error: unknown): string | undefined {
  if (typeof error !== 'object' || error === null) return error as string | undefined;
  return Object.values(error).map(firstCode).find(Boolean);
}
