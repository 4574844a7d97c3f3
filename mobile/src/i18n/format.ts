import { DAY_MS, deltaClock, deltaDay, MINUTE_MS } from '@delta/shared/rules/deltaTime';
import { BOAT_TYPES, type Currency, type Language } from '@delta/shared/schemas/common';
import dayjs from 'dayjs';
import 'dayjs/locale/es';
import { t } from 'i18next';

export interface Format {
  language: Language;
  /** With exactly `decimals` places or, left out, as many as it has up to two. */
  number(value: number, decimals?: number): string;
  money(amount: number, currency: Currency): string;
  distance(km: number): string;
  duration(minutes: number): string;
  /** A calendar day (YYYY-MM-DD), with its weekday. */
  day(day: string): string;
  /** The day of an instant: today, yesterday or its date. */
  date(instant: string | number): string;
  /** The time in the Delta at an instant. */
  time(instant: string | number): string;
  age(ms: number): string;
  /** Boat types are free text; the usual ones are stored as keys and translated. */
  boatType(type: string): string;
}

const CURRENCY_SIGNS = { es: { ARS: '$', USD: 'US$' }, en: { ARS: 'ARS', USD: 'USD' } };
const LOCALES = { es: 'es-AR', en: 'en-US' };

function formatFor(language: Language): Format {
  const numberFormats = new Map<number | undefined, Intl.NumberFormat>();
  function number(value: number, decimals?: number): string {
    const digits = { minimumFractionDigits: decimals ?? 0, maximumFractionDigits: decimals ?? 2 };
    const numberFormat = numberFormats.get(decimals) ?? new Intl.NumberFormat(LOCALES[language], digits);
    numberFormats.set(decimals, numberFormat);
    return numberFormat.format(value);
  }
  function calendarDay(day: string, pattern: string): string {
    const isThisYear = day.startsWith(deltaDay(Date.now()).slice(0, 4));
    return dayjs(day)
      .locale(language)
      .format(isThisYear ? pattern : `${pattern} YYYY`)
      .replace('.', '');
  }
  function duration(minutes: number): string {
    const [hours, rest] = [Math.floor(Math.round(minutes) / 60), Math.round(minutes) % 60];
    return [hours > 0 && `${hours} h`, (rest > 0 || hours === 0) && `${rest} min`].filter(Boolean).join(' ');
  }
  return {
    language,
    number,
    duration,
    money: (amount, currency) =>
      `${CURRENCY_SIGNS[language][currency]}\u00a0${number(amount, Number.isInteger(amount) ? 0 : 2)}`,
    distance: (km) =>
      km < 0.995 ? `${Math.round(km * 100) * 10}\u00a0m` : `${number(Math.round(km * 10) / 10)}\u00a0km`,
    day: (day) => calendarDay(day, 'ddd D MMM').replace(/^./, (first) => first.toUpperCase()),
    time: (instant) => deltaClock(instant).format('HH:mm'),
    date(instant) {
      const day = deltaDay(instant);
      if (day === deltaDay(Date.now())) return t('common.today');
      return day === deltaDay(Date.now() - DAY_MS) ? t('common.yesterday') : calendarDay(day, 'D\u00a0MMM');
    },
    age(ms) {
      if (ms >= 2 * DAY_MS) return t('common.daysAgo', { count: Math.floor(ms / DAY_MS) });
      return t('common.ago', {
        span: ms < MINUTE_MS ? `${Math.max(0, Math.floor(ms / 1000))} s` : duration(ms / MINUTE_MS),
      });
    },
    boatType(type) {
      const known = BOAT_TYPES.find((name) => name === type);
      return known ? t(`boatType.${known}`) : type;
    },
  };
}

export const FORMATS = { es: formatFor('es'), en: formatFor('en') };

/** Joins the parts of a card's line, leaving out the empty ones. No line starts with a dot. */
export function dotted(...parts: (string | number | false | null | undefined)[]): string {
  return parts.filter(Boolean).join('\u00a0· ');
}
