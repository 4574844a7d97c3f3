import { MAX_STAGES, type Stage, type TripInput } from '../schemas/trip';
import { distanceKm, type Point } from './geo';

const SAME_SPOT_KM = 0.05;

/** Where a stage is. It keeps its own label and position, so it outlives its place. */
export interface Stop extends Point {
  label: string;
  placeId: string | null;
}

export function stopAt({ id, name, lat, lng }: Point & { name: string; id?: string }): Stop {
  return { label: name, placeId: id ?? null, lat, lng };
}

export function newStage({ label, placeId, lat, lng }: Stop, id: string): Stage {
  return { id, order: 0, label, placeId, lat, lng, mooringCost: 0, foodCost: 0, otherCost: 0, stayMinutes: null };
}

export function isSameSpot(one: Point, other: Point): boolean {
  return distanceKm(one, other) < SAME_SPOT_KM;
}

export function isFull(stages: readonly Stage[]): boolean {
  return stages.length >= MAX_STAGES;
}

export function isRoundTrip(stages: readonly Point[]): boolean {
  return stages.length > 2 && isSameSpot(stages[0] as Point, stages.at(-1) as Point);
}

export function lacksWayBack(stages: readonly Stage[]): boolean {
  return stages.length > 1 && !isSameSpot(stages[0] as Stage, stages.at(-1) as Stage);
}

/** Goes last or, in a round trip, just before the way back. A full trip stays as it is. */
export function addStage(trip: TripInput, stage: Stage): TripInput {
  return insertStage(trip, stage, trip.stages.length - (isRoundTrip(trip.stages) ? 1 : 0));
}

export function insertStage(trip: TripInput, stage: Stage, index: number): TripInput {
  const { stages } = trip;
  if (isFull(stages) || stages.some(({ id }) => id === stage.id)) return trip;
  return withStages(trip, [...stages.slice(0, index), stage, ...stages.slice(index)]);
}

export function addWayBack(trip: TripInput, id: string): TripInput {
  const { stages } = trip;
  return lacksWayBack(stages) ? insertStage(trip, newStage(stages[0] as Stage, id), stages.length) : trip;
}

export function removeStage(trip: TripInput, id: string): TripInput {
  const others = trip.stages.filter((stage) => stage.id !== id);
  return withStages(trip, others);
}

export function moveStage(trip: TripInput, id: string, to: number): TripInput {
  const stage = trip.stages.find((candidate) => candidate.id === id);
  return stage ? insertStage(removeStage(trip, id), stage, Math.max(0, to)) : trip;
}

export function changeStage(trip: TripInput, id: string, changes: Partial<Stage>): TripInput {
  return { ...trip, stages: trip.stages.map((stage) => (stage.id === id ? { ...stage, ...changes } : stage)) };
}

export function addOtherCost(trip: TripInput, id: string, amount: number): TripInput {
  const earlier = trip.stages.find((stage) => stage.id === id)?.otherCost ?? 0;
  // Whole cents, so that the sum reads back from its field as it was.
  return changeStage(trip, id, { otherCost: Math.round((earlier + amount) * 100) / 100 });
}

function withStages(trip: TripInput, stages: readonly Stage[]): TripInput {
  return { ...trip, stages: stages.map((stage, order) => ({ ...stage, order })) };
}
