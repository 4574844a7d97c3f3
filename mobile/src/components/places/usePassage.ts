import { isInDelta, type Point } from '@delta/shared/rules/geo';
import { estimateLeg } from '@delta/shared/rules/tripCost';
import { useFormat } from '../../hooks/useFormat';
import { usePosition } from '../../hooks/usePosition';
import { useBoats } from '../../hooks/useSynced';
import { dotted } from '../../i18n/format';

/** Time and fuel from here in the user's boat. Null without a position in the Delta or a boat with a cruise speed. */
export function usePassage(to: Point): { boatName: string; estimate: string } | null {
  const format = useFormat();
  const position = usePosition();
  const boats = (useBoats() ?? []).map((row) => row.content).filter((boat) => boat.cruiseKnots);
  const boat = boats.find((candidate) => candidate.fuelLph) ?? boats[0];
  if (!boat || !position || !isInDelta(position)) return null;
  const { hours, litres } = estimateLeg(position, to, boat);
  const time = hours !== null && format.duration(Math.max(1, hours * 60));
  return { boatName: boat.name, estimate: dotted(time, litres !== null && `${format.number(litres, 1)} L`) };
}
