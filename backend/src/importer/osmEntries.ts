import type { Point } from '@delta/shared/rules/geo';
import { foldText } from '@delta/shared/rules/text';
import { readDetails } from './details';
import { skipped, type Entry } from './entries';
import type { OsmFeature, Position } from './osmFeatures';
import { amenitiesIn, categoryIn, isWaterway } from './osmTags';

const SOURCE = 'OpenStreetMap';

export function osmEntries(features: OsmFeature[]): Entry[] {
  return features.map(({ id, tags, lines, isLine }, index): Entry => {
    const located = { where: id || `feature ${index + 1}`, name: tags.name || tags['name:es'] || '' };
    const positions = lines.flat();
    if (!located.name) return skipped(located, 'unnamed');
    if (!positions.length) return skipped(located, 'no position');
    const pin = centreOf(positions);
    const key = `osm:${id || `${foldText(located.name)}@${pin.lat},${pin.lng}`}`;

    if (isWaterway(tags)) {
      if (!isLine) return skipped(located, 'a waterway with no line; export it with "out geom"');
      const rounded = lines.map((line) => line.map(([lng, lat]): Position => [round(lng), round(lat)]));
      return { kind: 'waterway', ...located, key, lines: rounded.filter((line) => line.length > 1) };
    }
    const category = categoryIn(tags);
    if (!category) return skipped(located, 'unknown category');
    const tag = (name: string): string | undefined => tags[name] ?? tags[`contact:${name}`];
    const stated = readDetails({
      description: tags['description:es'] ?? tags.description,
      zone: tags['addr:suburb'] ?? tags['addr:city'],
      address: tags['addr:street'] && [tags['addr:street'], tags['addr:housenumber']].join(' '),
      phone: tag('phone') ?? tag('mobile'),
      messageNumber: tag('whatsapp'),
      email: tag('email'),
      hours: tags.opening_hours,
      amenities: amenitiesIn(tags),
    });
    return { kind: 'business', ...located, key, source: SOURCE, category, pin, ...stated };
  });
}

/** The middle of the bounding box, as Overpass's own `out center` gives it. */
function centreOf(positions: Position[]): Point {
  const middle = (axis: 0 | 1): number => {
    const values = Float64Array.from(positions, (position) => position[axis]).sort();
    return round(((values[0] ?? 0) + (values.at(-1) ?? 0)) / 2);
  };
  return { lat: middle(1), lng: middle(0) };
}

/** To about a metre. */
function round(degrees: number): number {
  return Number(degrees.toFixed(5));
}
