import { isFull, stopAt } from '@delta/shared/rules/tripStages';
import type { Business } from '@delta/shared/schemas/business';
import { MAX_STAGES, type TripInput } from '@delta/shared/schemas/trip';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useSignedInAction } from '../../hooks/useSignedInAction';
import type { Kept } from '../../hooks/useSynced';
import { useTripsByNearness } from '../../hooks/useTripsByNearness';
import { addStopToTrip } from '../../services/trips.service';
import { showToast } from '../../store/dialogs.store';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { TripCard } from './TripCard';

const TRIPS_OFFERED = 20;

interface Props {
  business: Business;
  className?: string;
}

export function AddToTripButton({ business, className }: Props): ReactElement {
  const { t } = useTranslation();
  const whenSignedIn = useSignedInAction();
  // The place itself is kept, since a recycled card may be given another while the sheet is open.
  const [place, setPlace] = useState<Business>();
  return (
    <>
      <Button
        compact
        tone="tinted"
        icon={Plus}
        label={t('trips.addTo')}
        className={className}
        onPress={() => whenSignedIn(() => setPlace(business))}
      />
      {place && <TripChoice business={place} onClose={() => setPlace(undefined)} />}
    </>
  );
}

function TripChoice({ business, onClose }: { business: Business; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offered = useTripsByNearness()?.slice(0, TRIPS_OFFERED);

  const [add] = useAction(async ({ id, content: { name, stages } }: Kept<TripInput>) => {
    if (isFull(stages)) return showToast(t('trips.full', { max: MAX_STAGES }));
    onClose();
    await addStopToTrip(id, stopAt(business));
    showToast(t('trips.addedTo', { name }), {
      label: t('trips.open'),
      onPress: () => navigation.navigate('TripEditor', { id }),
    });
  });
  function start(): void {
    onClose();
    navigation.navigate('TripEditor', { placeIds: business.id, name: t('trips.nameTo', { place: business.name }) });
  }

  return (
    <Sheet title={t('trips.addTo')} onClose={onClose}>
      <Button icon={Plus} label={t('trips.create')} onPress={start} />
      {offered?.map((trip) => (
        <TripCard key={trip.id} trip={trip} onPress={() => add(trip)} />
      ))}
    </Sheet>
  );
}
