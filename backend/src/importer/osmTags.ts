import type { Category } from '@delta/shared/rules/sections';
import type { Amenities, Amenity } from '@delta/shared/schemas/business';
import type { OsmFeature } from './osmFeatures';

type Tags = OsmFeature['tags'];

/** The first row with a matching tag decides. The query in docs/import.md asks for these tags. */
const CATEGORY_TAGS: [Category, key: string, values: string][] = [
  ['marina', 'leisure', 'marina slipway'],
  ['restaurant', 'amenity', 'restaurant cafe fast_food ice_cream'],
  ['beach_bar', 'amenity', 'bar pub biergarten'],
  ['beach_bar', 'leisure', 'beach_resort'],
  ['rental', 'amenity', 'boat_rental'],
  ['marina', 'amenity', 'boat_storage'],
  ['marina', 'waterway', 'fuel'],
  ['dealer', 'shop', 'boat'],
  ['mechanic', 'shop', 'boat_repair'],
  ['other_service', 'waterway', 'boatyard'],
  ['carpentry', 'craft', 'boatbuilder carpenter'],
  ['electrician', 'craft', 'electrician'],
  ['tarpaulin', 'craft', 'sailmaker'],
  ['upholstery', 'craft', 'upholsterer'],
  ['poi', 'tourism', 'attraction museum viewpoint theme_park picnic_site'],
  ['poi', 'leisure', 'nature_reserve'],
  ['poi', 'amenity', 'ferry_terminal'],
  ['poi', 'historic', 'monument memorial building ruins ship wreck'],
];

const WATERWAY_KINDS = ['river', 'stream', 'canal', 'tidal_channel'];

/** For each amenity: the tags that answer yes or no to it, and its word among a small craft facility's categories. */
const AMENITY_TAGS: Partial<Record<Amenity, { keys: string[]; facility?: RegExp; is?: [string, string] }>> = {
  visitor_dock: { keys: ['mooring'], facility: /visitor/ },
  fuel: {
    keys: ['fuel', 'fuel:diesel', 'fuel:octane_95', 'fuel:gasoline'],
    facility: /fuel/,
    is: ['waterway', 'fuel'],
  },
  toilets: { keys: ['toilets'], facility: /toilets/, is: ['amenity', 'toilets'] },
  ramp: { keys: ['slipway'], facility: /slipway/, is: ['leisure', 'slipway'] },
  public_launch: { keys: ['ferry'], is: ['amenity', 'ferry_terminal'] },
  cards: {
    keys: ['payment:cards', 'payment:credit_cards', 'payment:debit_cards', 'payment:visa', 'payment:mastercard'],
  },
};

export function categoryIn(tags: Tags): Category | undefined {
  return CATEGORY_TAGS.find(([, key, values]) => values.split(' ').includes(tags[key] ?? ''))?.[0];
}

export function isWaterway(tags: Tags): boolean {
  return WATERWAY_KINDS.includes(tags.waterway ?? '');
}

export function amenitiesIn(tags: Tags): Amenities {
  const facilities = tags['seamark:small_craft_facility:category'] ?? '';
  const answers = Object.entries(AMENITY_TAGS).flatMap(([amenity, { keys, facility, is }]) => {
    const said = keys.map((key) => tags[key]);
    const isThere =
      said.some((value) => ['yes', 'guest', 'customers'].includes(value ?? '')) ||
      facility?.test(facilities) ||
      (is && tags[is[0]] === is[1]);
    // Only the general tag can say no: "no diesel" leaves petrol unknown.
    return isThere ? [[amenity, true]] : said[0] === 'no' ? [[amenity, false]] : [];
  });
  return Object.fromEntries(answers);
}
