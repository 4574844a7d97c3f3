import type { Currency, Language } from '../schemas/common';

const DOLLAR_MARK = /u\$[sd]?|us\$|usd|d[oó]lar(?:es)?|dollars?/i;
const PESO_MARK = /ar\$|ars|pesos?/i;
const PLAIN_AMOUNT = /^(-?\d+)(?:[.,](\d{1,2}))?$/;
const GROUPED_AMOUNT = /^(-?[1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d{1,2}))?$/;
const MEASURE = /^(-?\d+(?:[.,]\d+)?|[.,]\d+) ?(?:m|mts?|l|lts?|l\/h|kn|nudos|knots)?$/i;

/** The currency that a typed price names. A bare `$` names none: people write it for both. */
export function currencyNamedIn(typed: string): Currency | null {
  if (DOLLAR_MARK.test(typed)) return 'USD';
  return PESO_MARK.test(typed) ? 'ARS' : null;
}

/** Money and counts: a separator before exactly three digits groups thousands, in either language. */
export function parseAmount(typed: string): number | null {
  const digits = typed
    .replace(DOLLAR_MARK, '')
    .replace(PESO_MARK, '')
    .replace('$', '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/[.,]-$/, '');
  const plain = PLAIN_AMOUNT.exec(digits);
  if (plain) return Number(`${plain[1]}.${plain[2] ?? 0}`);
  const grouped = GROUPED_AMOUNT.exec(digits);
  if (grouped) return Number(`${grouped[1]?.replace(/[., ]/g, '')}.${grouped[3] ?? 0}`);
  return null;
}

/** Lengths, speeds and consumptions are small, so their only separator is the decimal one. */
export function parseMeasure(typed: string): number | null {
  const digits = MEASURE.exec(typed.trim())?.[1];
  return digits === undefined ? null : Number(digits.replace(',', '.'));
}

/** A stored number as a field's text. It has no thousands separator, so it reads back as it was. */
export function typedNumber(value: number | null | undefined, { language }: { language: Language }): string {
  const text = value === null || value === undefined ? '' : String(value);
  return language === 'es' ? text.replace('.', ',') : text;
}
