import type { HomeBlock } from '@delta/shared/rules/tailoring';
import type { ComponentType } from 'react';
import { BoatGaps, ExpiringPapers, NextTrip } from './boatBlocks';
import { BestRentals, BestSights, BestTrades, OpenForLunch } from './bestRatedBlocks';
import { NearestMarinas, NewOnRiver, OpenNearDock, SavedBusinesses } from './dockBlocks';
import { NewListings, UsedGear } from './marketBlocks';
import { SuggestedOutings } from './SuggestedOutings';

/** A block with nothing to show offers the step that fills it, or draws nothing. */
export const HOME_BLOCKS: Record<HomeBlock, ComponentType> = {
  nextTrip: NextTrip,
  papers: ExpiringPapers,
  boatGaps: BoatGaps,
  bestTrades: BestTrades,
  newListings: NewListings,
  lunch: OpenForLunch,
  sights: BestSights,
  rentals: BestRentals,
  outings: SuggestedOutings,
  openNearDock: OpenNearDock,
  saved: SavedBusinesses,
  marinas: NearestMarinas,
  newOnRiver: NewOnRiver,
  usedGear: UsedGear,
};
