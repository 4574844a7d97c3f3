import { getTimes } from 'suncalc';
import type { Stage, TripInput } from '../schemas/trip';
import { DAY_MS, deltaDay, deltaInstant, MINUTE_MS } from './deltaTime';
import type { Point } from './geo';
import { openStatus, type Hours } from './hours';
import type { Leg } from './tripCost';

export interface Visit {
  /** For the first stage, the departure. Null without a departure time or the boat's speed. */
  at: number | null;
  /** A place that is closed at `at` or, when that is unknown, for the whole of the trip's day. */
  closed: { when: 'on_arrival' | 'all_day'; opensAt: number } | null;
}

export interface TripDay {
  /** One for each stage. */
  visits: Visit[];
  /** The arrival at the last stage. */
  endsAt: number | null;
  sunset: number | null;
  endsAfterSunset: boolean;
}

export function planDay(
  { date, departureTime, stages }: Pick<TripInput, 'date' | 'departureTime' | 'stages'>,
  legs: readonly Leg[],
  hoursOf: (placeId: string) => Hours | undefined,
): TripDay {
  let clock = departureTime ? deltaInstant(date, departureTime) : null;
  const visits = stages.map((stage, index): Visit => {
    if (index === 0) return { at: clock, closed: null };
    const hours = legs[index - 1]?.hours ?? null;
    // Whole minutes, so that the times agree with the legs as they are shown.
    const at = clock === null || hours === null ? null : clock + Math.round(hours * 60) * MINUTE_MS;
    clock = at === null ? null : at + (stage.stayMinutes ?? 0) * MINUTE_MS;
    return { at, closed: closure((stage.placeId && hoursOf(stage.placeId)) || {}, at, date) };
  });
  const endsAt = stages.length > 1 ? (visits.at(-1) as Visit).at : null;
  const sunset = stages.length ? sunsetFor(stages.at(-1) as Stage, date, endsAt) : null;
  return { visits, endsAt, sunset, endsAfterSunset: endsAt !== null && sunset !== null && endsAt > sunset };
}

function closure(hours: Hours, at: number | null, date: string): Visit['closed'] {
  const dayStart = deltaInstant(date, '00:00');
  const status = openStatus(hours, at ?? dayStart);
  if (status.state !== 'closed') return null;
  if (at !== null) return { when: 'on_arrival', opensAt: status.opensAt };
  return status.opensAt >= dayStart + DAY_MS ? { when: 'all_day', opensAt: status.opensAt } : null;
}

/** The sunset that the end of the trip is measured against: an arrival in the small hours belongs to the evening before. */
function sunsetFor(point: Point, date: string, endsAt: number | null): number | null {
  const sunOn = (day: string): ReturnType<typeof getTimes> =>
    getTimes(new Date(deltaInstant(day, '12:00')), point.lat, point.lng);
  const lastDay = endsAt === null ? date : deltaDay(endsAt);
  const isStillNight = endsAt !== null && lastDay !== date && endsAt < Number(sunOn(lastDay).sunrise);
  const sunset = sunOn(isStillNight ? deltaDay(endsAt - DAY_MS) : lastDay).sunset;
  // Near the poles there may be none.
  return sunset?.getTime() || null;
}
