import fc from 'fast-check';
import { expect, test } from 'vitest';
import { currencyNamedIn, parseAmount, parseMeasure } from '../src/rules/numbers';
import { checkInput } from '../src/schemas/fieldErrors';
import { listingInputSchema } from '../src/schemas/listing';
import { listingInput } from './factories';

test.each([
  ['15.000', 15000],
  ['15,000', 15000],
  ['15 000', 15000],
  ['15000', 15000],
  ['1.500,50', 1500.5],
  ['1,500.50', 1500.5],
  ['U$S 15.000', 15000],
  ['usd 15000', 15000],
  ['$ 1.500.-', 1500],
  ['15\u00a0000', 15000],
  ['7,5', 7.5],
  ['1.2.3', null],
  ['abc', null],
  ['1.500.50', null],
  ['15.00.000', null],
  ['1234.567', null],
  ['', null],
])('the amount "%s" is %s', (typed, amount) => {
  expect(parseAmount(typed)).toBe(amount);
});

test('any amount reads back from the way either language writes it', () => {
  const style = fc.record({ locale: fc.constantFrom('es-AR', 'en-US', 'fr-FR'), useGrouping: fc.boolean() });
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 2e9 }), style, (cents, { locale, useGrouping }) => {
      expect(parseAmount((cents / 100).toLocaleString(locale, { useGrouping }))).toBe(cents / 100);
    }),
  );
});

test('a measure takes a decimal comma or point', () => {
  expect(['7,5', '7.5', ' 7,5 m', '7.500'].map(parseMeasure)).toEqual([7.5, 7.5, 7.5, 7.5]);
  expect(['7,5,1', 'siete', ''].map(parseMeasure)).toEqual([null, null, null]);
});

test('a price names a currency only when it is clear', () => {
  expect(['U$S 15.000', 'usd 15000', '15000 pesos', '$ 15.000'].map(currencyNamedIn)).toEqual([
    'USD',
    'USD',
    'ARS',
    null,
  ]);
});

test.each([
  ['0', 'not_positive'],
  ['-5', 'not_positive'],
  ['1.2.3', 'not_a_number'],
  ['abc', 'not_a_number'],
  ['', 'required'],
])('the price "%s" is refused as %s, and nothing else is', (price, code) => {
  expect(checkInput(listingInputSchema, listingInput({ price }))).toEqual({ ok: false, fields: { price: code } });
});
