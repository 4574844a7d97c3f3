import type { Point } from '@delta/shared/rules/geo';
import { estimateTrip, type TripEstimate } from '@delta/shared/rules/tripCost';
import { planDay, type TripDay } from '@delta/shared/rules/tripDay';
import type { BoatInput } from '@delta/shared/schemas/boat';
import type { TripInput } from '@delta/shared/schemas/trip';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';
import { errorText } from '../i18n/errorText';
import { useCatalog } from '../store/catalog.store';
import { showToast } from '../store/dialogs.store';
import { useSyncedState, writeRecord } from './sync.service';
import { storedTrip } from './trips.service';

/** A trip with all that follows from it. */
export interface TripPlan {
  trip: TripInput;
  /** The stages' positions alone. */
  points: Point[];
  boat: BoatInput | null;
  estimate: TripEstimate;
  day: TripDay;
}

/** An open trip. Each change is stored at once, so there is nothing to save and nothing to lose. */
export class TripEditor {
  /** Parts that a change leaves equal keep their identity, so only what changed is drawn again. */
  readonly plan: StoreApi<TripPlan>;
  private wasStored = false;

  /** `starting` is shown until the trip is first stored. */
  constructor(
    readonly id: string,
    starting: TripInput,
  ) {
    this.plan = createStore(() => planOf(starting));
  }

  /** Follows the stored trip, its boat and its places' hours. Returns a function that stops it. */
  follow(): () => void {
    const refresh = (): void => {
      const stored = storedTrip(this.id);
      this.wasStored ||= stored !== undefined;
      this.plan.setState((plan) => replaceEqualDeep(plan, planOf(stored ?? plan.trip)), true);
    };
    const stops = [useSyncedState.subscribe(refresh), useCatalog.subscribe(refresh)];
    refresh();
    return () => stops.forEach((stop) => stop());
  }

  isStored(): boolean {
    return storedTrip(this.id) !== undefined;
  }

  change(edit: (trip: TripInput) => TripInput): void {
    // A toast's "undo" outlives the screen, and must not bring a deleted trip back.
    const trip = storedTrip(this.id) ?? (this.wasStored ? undefined : this.plan.getState().trip);
    if (trip) writeRecord('trips', this.id, edit(trip)).catch((error: unknown) => showToast(errorText(error)));
  }

  set(changes: Partial<TripInput>): void {
    this.change((trip) => ({ ...trip, ...changes }));
  }

  /** Stores the trip as it is, which also offers a refused one to the server again. */
  keep(): void {
    this.set({});
  }
}

function planOf(trip: TripInput): TripPlan {
  const boat = (trip.boatId && useSyncedState.getState().boats[trip.boatId]?.content) || null;
  const estimate = estimateTrip(trip, boat);
  const { businesses } = useCatalog.getState();
  const day = planDay(trip, estimate.legs, (id) => businesses.get(id)?.hours);
  return { trip, points: trip.stages.map(({ lat, lng }) => ({ lat, lng })), boat, estimate, day };
}
