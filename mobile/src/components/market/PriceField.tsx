import { currencyNamedIn } from '@delta/shared/rules/numbers';
import type { Currency } from '@delta/shared/schemas/common';
import { useFormikContext } from 'formik';
import type { ComponentProps, ReactElement } from 'react';
import { TextField } from '../form/TextField';

/** An amount in the form's `currency`. Typing a currency's name with it, as in "U$S 15.000", switches to that one. */
export function PriceField(props: ComponentProps<typeof TextField>): ReactElement {
  const { values, setValues } = useFormikContext<{ currency: Currency | null }>();
  function followCurrency(typed: string): void {
    const named = currencyNamedIn(typed);
    // Both at once: Formik would check a lone change of currency against the amount from before this key.
    if (named) void setValues({ ...values, [props.name]: typed, currency: named });
  }
  return <TextField {...props} kind="amount" currency={values.currency ?? undefined} onChangeText={followCurrency} />;
}
