import { distanceKm, type Point } from './geo';

const RIVER_BEND_FACTOR = 1.3;
const KM_PER_NAUTICAL_MILE = 1.852;
/** A third of the tank stays in reserve. */
const USABLE_TANK_SHARE = 2 / 3;

export interface BoatPerformance {
  fuelLph: number | null;
  cruiseKnots: number | null;
}

export interface CostedStage extends Point {
  mooringCost: number;
  foodCost: number;
  otherCost: number;
}

/** Null stands for what the boat's data cannot tell. Nothing here is rounded. */
export interface Leg {
  km: number;
  hours: number | null;
  litres: number | null;
}

export interface TripEstimate {
  /** `legs[i]` leads from stage i to stage i + 1. */
  legs: Leg[];
  km: number;
  hours: number | null;
  litres: number | null;
  fuelCost: number | null;
  mooringCost: number;
  foodCost: number;
  otherCost: number;
  stageCost: number;
  total: number;
}

export function estimateLeg(from: Point, to: Point, boat: BoatPerformance | null | undefined): Leg {
  return travel(distanceKm(from, to) * RIVER_BEND_FACTOR, boat);
}

export function estimateTrip(
  { stages, fuelPricePerLitre }: { stages: readonly CostedStage[]; fuelPricePerLitre: number },
  boat: BoatPerformance | null | undefined,
): TripEstimate {
  const legs = stages.flatMap((stage, index) => {
    const previous = stages[index - 1];
    return previous ? [estimateLeg(previous, stage, boat)] : [];
  });
  const { km, hours, litres } = travel(sumOf(legs, 'km'), boat);
  const fuelCost = litres === null ? null : litres * fuelPricePerLitre;
  const mooringCost = sumOf(stages, 'mooringCost');
  const foodCost = sumOf(stages, 'foodCost');
  const otherCost = sumOf(stages, 'otherCost');
  const stageCost = mooringCost + foodCost + otherCost;
  const total = stageCost + (fuelCost ?? 0);
  return { legs, km, hours, litres, fuelCost, mooringCost, foodCost, otherCost, stageCost, total };
}

/** Null unless the cost is shared. */
export function costPerPerson(total: number, people: number | null): number | null {
  return people !== null && people > 1 ? total / people : null;
}

export function eatsIntoReserve(litres: number | null, tankLitres: number | null | undefined): boolean {
  return litres !== null && Boolean(tankLitres) && litres > (tankLitres as number) * USABLE_TANK_SHARE;
}

function travel(km: number, boat: BoatPerformance | null | undefined): Leg {
  const hours = boat?.cruiseKnots ? km / (boat.cruiseKnots * KM_PER_NAUTICAL_MILE) : null;
  return { km, hours, litres: hours !== null && boat?.fuelLph ? hours * boat.fuelLph : null };
}

function sumOf<Key extends string>(items: readonly Record<Key, number>[], key: Key): number {
  return items.reduce((sum, item) => sum + item[key], 0);
}
