import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;
/** Buenos Aires keeps UTC-3 all year. */
export const DELTA_OFFSET_MS = -180 * MINUTE_MS;

/** An instant as clocks in the Delta show it, whatever the device's zone. For reading and formatting. */
export function deltaClock(instant: number | string): dayjs.Dayjs {
  return dayjs.utc(instant).add(DELTA_OFFSET_MS, 'millisecond');
}

/** The Delta's calendar day at an instant, as YYYY-MM-DD. */
export function deltaDay(instant: number | string): string {
  return deltaClock(instant).format('YYYY-MM-DD');
}

/** The instant at which the Delta's clocks show `time` (HH:mm) on `day`. */
export function deltaInstant(day: string, time: string): number {
  return dayjs.utc(day).valueOf() + minutesOfDay(time) * MINUTE_MS - DELTA_OFFSET_MS;
}

export function daysBetween(fromDay: string, toDay: string): number {
  return dayjs.utc(toDay).diff(dayjs.utc(fromDay), 'day');
}

export function minutesOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}
