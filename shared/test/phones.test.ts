import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cleanPhone, dialNumber, whatsAppNumber } from '../src/rules/phones';

test.each([
  ['011 15 5555-1234', '+5491155551234', '5491155551234'],
  ['+54 9 11 5555-1234', '+5491155551234', '5491155551234'],
  ['15 5555-1234', '+5491155551234', '5491155551234'],
  ['11 5555-1234', '+541155551234', '5491155551234'],
  ['+598 99 123 456', '+59899123456', '59899123456'],
  ['11 0000-0100', '+541100000100', '5491100000100'],
  ['4555-1234', '+541145551234', null],
  ['106', '106', null],
  ['12', null, null],
  ['llamar', null, null],
])('"%s" dials %s and messages %s', (typed, dialled, messaged) => {
  expect([dialNumber(cleanPhone(typed)), whatsAppNumber(cleanPhone(typed))]).toEqual([dialled, messaged]);
});

test('whatever is typed, the stored and dialled forms hold only digits and a leading plus', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0123456789+-() #*;,a') }), (typed) => {
      expect(cleanPhone(typed)).toMatch(/^\+?\d*$/);
      expect(dialNumber(typed) ?? '').toMatch(/^\+?\d*$/);
    }),
  );
});
