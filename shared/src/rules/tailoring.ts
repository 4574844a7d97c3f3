import type { Audience } from '../schemas/account';
import { CATEGORIES, SECTION_CATEGORIES, type Category } from './sections';

export const SHORTCUTS = ['services', 'market', 'rentals', 'places', 'trips', 'boat'] as const;
export type Shortcut = (typeof SHORTCUTS)[number];

export const SEARCH_GROUPS = ['businesses', 'listings', 'places', 'rentals'] as const;
export type SearchGroup = (typeof SEARCH_GROUPS)[number];

export const GUIDES = ['casting_off', 'first_visit', 'glossary', 'river_level', 'being_seen'] as const;
export type Guide = (typeof GUIDES)[number];

export type HomeBlock =
  | 'nextTrip'
  | 'papers'
  | 'boatGaps'
  | 'bestTrades'
  | 'newListings'
  | 'lunch'
  | 'sights'
  | 'rentals'
  | 'outings'
  | 'openNearDock'
  | 'saved'
  | 'marinas'
  | 'newOnRiver'
  | 'usedGear';

/** Order, emphasis and wording. Each order lists everything, so tailoring can hide nothing. */
export interface Tailoring {
  shortcuts: readonly Shortcut[];
  homeBlocks: readonly HomeBlock[];
  categoryOrder: readonly Category[];
  searchGroups: readonly SearchGroup[];
  newTrip: { boat: 'mine' | 'none'; start: 'usual' | 'dock' | 'none'; nagsAboutBoat: boolean; perPerson: boolean };
  emergencyScript: 'radio' | 'phone' | 'phone_with_dock';
  /** The ones that Home shows; each guide links to all the others. */
  guides: readonly Guide[];
}

const TRADES = SECTION_CATEGORIES.directory;

function leading<Item>(first: readonly Item[], all: readonly Item[]): Item[] {
  return [...new Set([...first, ...all])];
}

const TAILORING: Record<Audience | 'undecided', Tailoring> = {
  undecided: {
    shortcuts: SHORTCUTS,
    homeBlocks: ['outings', 'sights', 'bestTrades', 'newListings'],
    categoryOrder: CATEGORIES,
    searchGroups: SEARCH_GROUPS,
    newTrip: { boat: 'mine', start: 'none', nagsAboutBoat: true, perPerson: false },
    emergencyScript: 'radio',
    guides: ['casting_off', 'first_visit', 'river_level'],
  },
  boater: {
    shortcuts: leading(['trips', 'services', 'boat', 'market', 'places'], SHORTCUTS),
    homeBlocks: ['nextTrip', 'papers', 'boatGaps', 'bestTrades', 'newListings', 'marinas'],
    categoryOrder: leading(['marina', ...TRADES], CATEGORIES),
    searchGroups: leading(['businesses', 'places'], SEARCH_GROUPS),
    newTrip: { boat: 'mine', start: 'usual', nagsAboutBoat: true, perPerson: false },
    emergencyScript: 'radio',
    guides: ['casting_off'],
  },
  tourist: {
    shortcuts: leading(['places', 'rentals', 'trips'], SHORTCUTS),
    homeBlocks: ['lunch', 'sights', 'rentals', 'outings'],
    categoryOrder: leading(['restaurant', 'beach_bar', 'poi', 'rental', 'marina'], CATEGORIES),
    searchGroups: leading(['places', 'rentals'], SEARCH_GROUPS),
    newTrip: { boat: 'none', start: 'none', nagsAboutBoat: false, perPerson: true },
    emergencyScript: 'phone',
    guides: ['first_visit', 'glossary'],
  },
  river_user: {
    shortcuts: leading(['services', 'market', 'places'], SHORTCUTS),
    homeBlocks: ['openNearDock', 'saved', 'marinas', 'newOnRiver', 'usedGear'],
    categoryOrder: leading([...TRADES, 'marina'], CATEGORIES),
    searchGroups: leading(['businesses', 'places'], SEARCH_GROUPS),
    newTrip: { boat: 'mine', start: 'dock', nagsAboutBoat: true, perPerson: false },
    emergencyScript: 'phone_with_dock',
    guides: ['river_level', 'being_seen'],
  },
};

export function tailoringFor(audience: Audience | null): Tailoring {
  return TAILORING[audience ?? 'undecided'];
}
