import { isInDelta, type Point } from '@delta/shared/rules/geo';
import { ownerlessBusinessInputSchema } from '@delta/shared/schemas/business';
import { pointSchema } from '@delta/shared/schemas/common';
import { skipped, type Entry } from './entries';

/** Turns an entry that does not belong in the catalogue into a skipped one. */
export function screenEntry(entry: Entry, anywhere: boolean): Entry {
  if (entry.kind === 'skipped') return entry;
  if (!ownerlessBusinessInputSchema.shape.name.safeParse(entry.name).success) return skipped(entry, 'name too long');
  const points: Point[] =
    entry.kind === 'waterway' ? entry.lines.flat().map(([lng, lat]) => ({ lat, lng })) : entry.pin ? [entry.pin] : [];
  if (!points.length || points.some(isInDelta)) return entry;
  if (points.some(({ lat, lng }) => isInDelta({ lat: lng, lng: lat }))) {
    return skipped(entry, 'latitude and longitude swapped');
  }
  if (points.some((point) => !pointSchema.safeParse(point).success)) return skipped(entry, 'not a position on Earth');
  return anywhere ? entry : skipped(entry, 'outside the region');
}
