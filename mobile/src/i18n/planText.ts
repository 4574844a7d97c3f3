import { isRoundTrip } from '@delta/shared/rules/tripStages';
import { t } from 'i18next';
import type { TripPlan } from '../services/tripEditor';
import { dotted, type Format } from './format';
import { tripTimeText } from './tripFormat';

/** What someone ashore needs in order to know when to worry, and what to tell the coast guard. */
export function planText({ trip, boat, estimate, day }: TripPlan, format: Format): string {
  const timeOf = (instant: number): string => tripTimeText(instant, trip.date, format);
  const aboutBoat =
    boat &&
    dotted(
      boat.name,
      format.boatType(boat.boatType),
      boat.lengthM && `${format.number(boat.lengthM)} m`,
      boat.registration,
    );
  const stops = trip.stages.map(({ label, lat, lng }, index) => {
    const at = day.visits[index]?.at;
    const time = at && t(index === 0 ? 'tripShare.leaves' : 'tripShare.arrives', { time: timeOf(at) });
    return dotted(`${index + 1}. ${label} (${lat.toFixed(4)}, ${lng.toFixed(4)})`, time);
  });
  const paragraphs = [
    [
      t('tripShare.heading', { name: trip.name }),
      format.day(trip.date),
      aboutBoat && t('tripShare.boat', { boat: aboutBoat }),
      trip.people && t('tripShare.people', { people: trip.people }),
    ],
    stops,
    [
      stops.length > 1 && t('tripShare.distance', { distance: format.distance(estimate.km) }),
      day.endsAt === null
        ? t('tripShare.noReturn')
        : t(isRoundTrip(trip.stages) ? 'tripShare.returns' : 'tripShare.ends', { time: timeOf(day.endsAt) }),
      t('tripShare.help'),
    ],
  ];
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
