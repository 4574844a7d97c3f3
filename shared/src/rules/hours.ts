import { DELTA_OFFSET_MS, MINUTE_MS, minutesOfDay } from './deltaTime';

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof WEEKDAYS)[number];
/** Spans in Buenos Aires time. One that ends at or before its start runs past midnight. */
export type Hours = Partial<Record<Weekday, [opens: string, closes: string][]>>;

export type OpenStatus =
  { state: 'unknown' } | { state: 'open'; closesAt: number | null } | { state: 'closed'; opensAt: number };

type Span = [start: number, end: number];

const DAY_MINUTES = 24 * 60;
const WEEK_MINUTES = 7 * DAY_MINUTES;
const EPOCH_WEEKDAY = WEEKDAYS.indexOf('thu');
const timelines = new WeakMap<Hours, Span[]>();

/** `closesAt` is null for a place that never closes. No hours means unknown, not closed. */
export function openStatus(hours: Hours, instant: number): OpenStatus {
  const clockMinutes = Math.floor((instant + DELTA_OFFSET_MS) / MINUTE_MS);
  const minute = (clockMinutes + EPOCH_WEEKDAY * DAY_MINUTES) % WEEK_MINUTES;
  const span = timelineOf(hours).find(([, end]) => end > minute);
  if (!span) return { state: 'unknown' };
  const [start, end] = span;
  const weekStart = (clockMinutes - minute) * MINUTE_MS - DELTA_OFFSET_MS;
  if (start > minute) return { state: 'closed', opensAt: weekStart + start * MINUTE_MS };
  return { state: 'open', closesAt: end - start >= WEEK_MINUTES ? null : weekStart + end * MINUTE_MS };
}

export function isOpenAt(hours: Hours, instant: number): boolean {
  return openStatus(hours, instant).state === 'open';
}

/** Merged spans in minutes from Monday 00:00, over three weeks so that both ends of a week wrap. */
function timelineOf(hours: Hours): Span[] {
  const known = timelines.get(hours);
  if (known) return known;
  const spans = [-WEEK_MINUTES, 0, WEEK_MINUTES].flatMap((weekStart) =>
    WEEKDAYS.flatMap((weekday, index) =>
      (hours[weekday] ?? []).map(([opens, closes]): Span => {
        const dayStart = weekStart + index * DAY_MINUTES;
        const [start, end] = [minutesOfDay(opens), minutesOfDay(closes)];
        return [dayStart + start, dayStart + end + (end <= start ? DAY_MINUTES : 0)];
      }),
    ),
  );
  const timeline: Span[] = [];
  for (const span of spans.sort((a, b) => a[0] - b[0])) {
    const last = timeline.at(-1);
    if (last && span[0] <= last[1]) last[1] = Math.max(last[1], span[1]);
    else timeline.push(span);
  }
  timelines.set(hours, timeline);
  return timeline;
}
