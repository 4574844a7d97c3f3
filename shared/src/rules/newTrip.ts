import type { Dock } from '../schemas/account';
import { daySchema } from '../schemas/common';
import { MAX_NAME_LENGTH, type Stage, type TripInput } from '../schemas/trip';
import { insertStage, isSameSpot, newStage, stopAt, type Stop } from './tripStages';

/** So that a cost per person shows from the start. */
const SMALLEST_PARTY = 2;

export interface TripHabits {
  boat: 'mine' | 'none';
  start: 'usual' | 'dock' | 'none';
  perPerson: boolean;
}

export interface Traveller {
  habits: TripHabits;
  /** The most recently edited first. */
  trips: readonly TripInput[];
  boatIds: readonly string[];
  dock: Dock | null;
}

export interface TripIdea {
  name: string;
  /** Anything but a calendar day gives `today`. */
  date: string | undefined;
  today: string;
  stops: readonly Stop[];
}

export function newTrip(idea: TripIdea, traveller: Traveller, newId: () => string): TripInput {
  const { habits, trips, boatIds } = traveller;
  const usesBoat = habits.boat === 'mine';
  const lastBoatId = trips.find(({ boatId }) => boatId && boatIds.includes(boatId))?.boatId;
  const lastFuelled = usesBoat ? trips.find((trip) => trip.fuelPricePerLitre > 0) : undefined;
  const empty: TripInput = {
    name: tripName(idea.name),
    date: daySchema.safeParse(idea.date).data ?? idea.today,
    boatId: usesBoat ? (lastBoatId ?? boatIds[0] ?? null) : null,
    fuelPricePerLitre: lastFuelled?.fuelPricePerLitre ?? 0,
    currency: lastFuelled?.currency ?? 'ARS',
    departureTime: null,
    people: habits.perPerson ? (trips.find((trip) => trip.people)?.people ?? SMALLEST_PARTY) : null,
    stages: [],
  };
  const start = startOf(traveller);
  const [first] = idea.stops;
  const stops = start && !(first && isSameSpot(start, first)) ? [start, ...idea.stops] : idea.stops;
  return stops.reduce((trip, stop, index) => insertStage(trip, newStage(stop, newId()), index), empty);
}

/** A copy of a past trip is for today, since it is made to be repeated. */
export function copyOfTrip(trip: TripInput, name: string, today: string): TripInput {
  return { ...trip, name: tripName(name), date: trip.date < today ? today : trip.date };
}

function tripName(text: string): string {
  // The cut may fall inside an emoji, whose first half goes too.
  return text
    .trim()
    .slice(0, MAX_NAME_LENGTH)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();
}

function startOf({ habits, trips, dock }: Traveller): Stop | null {
  if (habits.start === 'none') return null;
  return (habits.start === 'usual' && usualStart(trips)) || (dock && stopAt(dock));
}

/** Where most trips began; of two such spots, the more recent. A lone stage is a destination, not a start. */
function usualStart(trips: readonly TripInput[]): Stop | undefined {
  const spots: { start: Stage; count: number }[] = [];
  for (const { stages } of trips) {
    const [start, next] = stages;
    if (!start || !next) continue;
    const known = spots.find((spot) => isSameSpot(spot.start, start));
    if (known) known.count++;
    else spots.push({ start, count: 1 });
  }
  return spots.sort((a, b) => b.count - a.count)[0]?.start;
}
