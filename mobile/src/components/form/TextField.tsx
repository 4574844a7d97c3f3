import { parseAmount, parseMeasure } from '@delta/shared/rules/numbers';
import { dialNumber, displayPhone, whatsAppNumber } from '@delta/shared/rules/phones';
import type { Currency } from '@delta/shared/schemas/common';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import type { Format } from '../../i18n/format';
import { classes } from '../../theme/classes';
import { useTheme } from '../../theme/useTheme';
import { useTextScale } from '../ui/textScale';
import { FieldFrame, INPUT_CLASSES, useFormField, type FrameProps } from './FieldFrame';

const MULTILINE_HEIGHT = 112;

interface Kind {
  input: TextInputProps;
  /** What the typed text was understood as. */
  reading?(typed: string, format: Format, currency?: Currency): string | null | false;
}

const KINDS = {
  text: { input: {} },
  email: { input: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false } },
  password: { input: { secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false } },
  phone: { input: { inputMode: 'tel' }, reading: (typed) => dialNumber(typed) !== null && displayPhone(typed) },
  whatsApp: {
    input: { inputMode: 'tel' },
    reading: (typed) => whatsAppNumber(typed) !== null && `wa.me/${whatsAppNumber(typed)}`,
  },
  /** Money and counts. */
  amount: {
    input: { inputMode: 'decimal' },
    reading(typed, format, currency) {
      const amount = parseAmount(typed);
      return amount !== null && (currency ? format.money(amount, currency) : format.number(amount));
    },
  },
  measure: {
    input: { inputMode: 'decimal' },
    reading(typed, format) {
      const measure = parseMeasure(typed);
      return measure !== null && format.number(measure);
    },
  },
  /** A year or another whole number that needs no reading back. */
  digits: { input: { inputMode: 'numeric' } },
} satisfies Record<string, Kind>;

type Props = FrameProps & Omit<TextInputProps, 'onChange'> & { kind?: keyof typeof KINDS; currency?: Currency };

/** A labelled input with the right keypad, which says how it read a number or a phone. */
export function TextBox({ label, hint, error, className, kind = 'text', currency, ...input }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useTheme();
  const textScale = useTextScale();
  const { input: keypad, reading }: Kind = KINDS[kind];
  const echoed = useEcho(input);
  const understood = input.value && reading?.(input.value, format, currency);
  return (
    <FieldFrame
      {...{ label, error, className }}
      hint={understood ? t('common.understood', { value: understood }) : hint}
    >
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.muted}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={classes(INPUT_CLASSES, 'w-full', error && 'border-2 border-danger')}
        style={input.multiline && { minHeight: MULTILINE_HEIGHT * textScale }}
        {...keypad}
        {...input}
        {...echoed}
      />
    </FieldFrame>
  );
}

/**
 * Shows a keystroke in the render that it causes. In a sheet the new value comes one render later, through Paper's
 * portal, and a phone would meanwhile be told to put the old text back, which moves the caret and breaks autocorrect.
 */
function useEcho({ value, onChangeText }: TextInputProps): Pick<TextInputProps, 'value' | 'onChangeText'> {
  const [echo, setEcho] = useState<string>();
  // eslint-disable-next-line react-hooks/set-state-in-effect -- The portal passes the value on in the same phase.
  useLayoutEffect(() => setEcho(undefined), [echo]);
  return {
    value: echo ?? value,
    onChangeText(text) {
      setEcho(text);
      onChangeText?.(text);
    },
  };
}

export function TextField({ name, onChangeText, ...props }: Props & { name: string }): ReactElement {
  const { value, onChange, onBlur, error } = useFormField<string>(name);
  const change = (text: string): void => {
    onChange(text);
    onChangeText?.(text);
  };
  return <TextBox {...props} value={value} onChangeText={change} onBlur={onBlur} error={error} />;
}
