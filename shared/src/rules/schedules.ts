import { deltaClock } from './deltaTime';
import { WEEKDAYS, type Hours, type Weekday } from './hours';

export type OpeningSpan = [opens: string, closes: string];

/** Days that share their hours: the way people state a week, and the way the editor asks for it. */
export interface Schedule {
  days: Weekday[];
  spans: OpeningSpan[];
}

export const MAX_SPANS_A_DAY = 4;

/** A closing at midnight is stored as 24:00, which a clock picker knows only as 00:00. */
export function schedulesOf(hours: Hours): Schedule[] {
  const bySpans = new Map<string, Schedule>();
  for (const day of WEEKDAYS) {
    const spans = (hours[day] ?? []).map(([opens, closes]): OpeningSpan => [opens, closes.replace('24:00', '00:00')]);
    if (!spans.length) continue;
    const days = bySpans.get(spans.join())?.days ?? [];
    bySpans.set(spans.join(), { days: [...days, day], spans });
  }
  return [...bySpans.values()];
}

export function hoursOf(schedules: readonly Schedule[]): Hours {
  const hours: Hours = {};
  for (const { days, spans } of schedules) {
    for (const day of days) hours[day] = spans.map(([opens, closes]) => [opens, closes.replace('00:00', '24:00')]);
  }
  return hours;
}

/** A day belongs to one schedule, so giving it to one takes it from the others. */
export function withDayToggled(schedules: readonly Schedule[], index: number, day: Weekday): Schedule[] {
  return schedules.map((schedule, place) => {
    const gainsIt = place === index && !schedule.days.includes(day);
    return { ...schedule, days: gainsIt ? [...schedule.days, day] : schedule.days.filter((other) => other !== day) };
  });
}

export function weekdayAt(instant: number): Weekday {
  return WEEKDAYS[(deltaClock(instant).day() + 6) % 7] as Weekday;
}
