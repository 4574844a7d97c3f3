import type { Language } from '@delta/shared/schemas/common';
import { account } from './areas/account';
import { boat } from './areas/boat';
import { common } from './areas/common';
import { directory } from './areas/directory';
import { emergency } from './areas/emergency';
import { home } from './areas/home';
import { map } from './areas/map';
import { market } from './areas/market';
import { moderation } from './areas/moderation';
import { photos } from './areas/photos';
import { places } from './areas/places';
import { profile } from './areas/profile';
import { rentals } from './areas/rentals';
import { search } from './areas/search';
import { trips } from './areas/trips';

const AREAS = [
  account,
  boat,
  common,
  directory,
  emergency,
  home,
  map,
  market,
  moderation,
  photos,
  places,
  profile,
  rentals,
  search,
  trips,
] as const;

type AllOf<Union> = (Union extends unknown ? (part: Union) => void : never) extends (all: infer All) => void
  ? All
  : never;
export type Texts = AllOf<(typeof AREAS)[number]['es']>;

/** Each area has sections of its own, and may add to `errors`, which is keyed by error code. */
export function textsIn(language: Language): Texts {
  const parts = AREAS.map((area) => area[language]);
  return Object.assign({}, ...parts, { errors: Object.assign({}, ...parts.map((part) => part.errors)) }) as Texts;
}
