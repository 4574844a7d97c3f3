import { createRequire } from 'node:module';
import { WEEKDAYS, type Hours } from '@delta/shared/rules/hours';
import { foldText } from '@delta/shared/rules/text';
import type { opening_hours } from 'opening_hours';

/** How people write hours in a spreadsheet, and the same in OpenStreetMap's notation. */
const EVERYDAY_WORDS: [RegExp, string][] = [
  [/^(abierto )?(las )?24 ?(hs?|horas)\.?$/, '24/7'],
  [/\btodos los dias\b|\bevery day\b|\bdaily\b/g, 'mo-su'],
  [/\blun(es)?\b\.?/g, 'mo'],
  [/\bmar(tes)?\b\.?/g, 'tu'],
  [/\bmie(rcoles)?\b\.?/g, 'we'],
  [/\bjue(ves)?\b\.?/g, 'th'],
  [/\bvie(rnes)?\b\.?/g, 'fr'],
  [/\bsab(ados?)?\b\.?/g, 'sa'],
  [/\bdom(ingos?)?\b\.?/g, 'su'],
  [/\bcerrado\b/g, 'off'],
  [/(?<=\d) ?(hs?|horas)\b\.?|\bde /g, ''],
  [/ (a|al|to) /g, '-'],
  [/ (y|and) /g, ','],
];

/** The library works in the machine's zone, and no zone changes its clocks in this week. */
const dayOfWeek = (day: number): Date => new Date(2024, 0, 15 + day);
const clock = (date: Date): string => date.toTimeString().slice(0, 5);

let Parser: typeof opening_hours | undefined;

/** Hours as a spreadsheet has them, in OpenStreetMap's notation. Only there is "mar" Tuesday and not March. */
export function asOsmNotation(text: string): string {
  return EVERYDAY_WORDS.reduce((result, [words, sign]) => result.replace(words, sign), foldText(text));
}

/** Undefined for hours that one plain week cannot hold, such as seasons, holidays or "until sunset". */
export function parseOpeningHours(notation: string): Hours | undefined {
  // Loaded on first use: it is large, and the server itself never needs it.
  Parser ??= createRequire(import.meta.url)('opening_hours') as typeof opening_hours;
  // The library would put a guess in place of the sun's times.
  if (/sunrise|sunset|dawn|dusk/i.test(notation)) return undefined;
  try {
    const parsed = new Parser(notation);
    const intervals = parsed.getOpenIntervals(dayOfWeek(-1), dayOfWeek(9));
    if (!parsed.isWeekStable() || !intervals.length || intervals.some(([, , unknown]) => unknown)) return undefined;
    const hours: Hours = {};
    for (const [start, end] of intervals.flatMap(([from, to]) => withinADay(from, to))) {
      const weekday = WEEKDAYS[start.getDate() - dayOfWeek(0).getDate()];
      if (weekday) (hours[weekday] ??= []).push([clock(start), clock(end).replace('00:00', '24:00')]);
    }
    return hours;
  } catch {
    return undefined;
  }
}

/** A span may pass midnight but not last a whole day beyond it. */
function withinADay(start: Date, end: Date): [Date, Date][] {
  const midnight = new Date(start.getFullYear(), start.getMonth(), start.getDate() + 1);
  if (end <= midnight || end.getTime() - start.getTime() < 24 * 3_600_000) return [[start, end]];
  return [[start, midnight], ...withinADay(midnight, end)];
}
