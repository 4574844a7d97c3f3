import { currencyNamedIn } from '@delta/shared/rules/numbers';
import type { Currency } from '@delta/shared/schemas/common';
import type { ComponentProps, ReactElement } from 'react';
import { useFormField } from '../form/FieldFrame';
import { TextField } from '../form/TextField';

/** An amount in the form's `currency`. Typing a currency's name with it, as in "U$S 15.000", switches to that one. */
export function PriceField(props: ComponentProps<typeof TextField>): ReactElement {
  const currency = useFormField<Currency | null>('currency');
  function followCurrency(typed: string): void {
    const named = currencyNamedIn(typed);
    if (named) currency.onChange(named);
  }
  return <TextField {...props} kind="amount" currency={currency.value ?? undefined} onChangeText={followCurrency} />;
}
