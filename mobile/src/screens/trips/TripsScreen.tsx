import type { TripInput } from '@delta/shared/schemas/trip';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TripCard } from '../../components/trips/TripCard';
import { Notice } from '../../components/ui/Badge';
import { FloatingButton } from '../../components/ui/Button';
import { List } from '../../components/ui/List';
import { Screen } from '../../components/ui/Screen';
import type { Kept } from '../../hooks/useSynced';
import { useTripsByNearness } from '../../hooks/useTripsByNearness';
import { syncRecords, useSyncedState } from '../../services/sync.service';

export default function TripsScreen(): ReactElement {
  const trips = useTripsByNearness();
  // The editor on top saves each keystroke, so the list catches up only once it is in sight again.
  const [shown, setShown] = useState(trips);
  if (useIsFocused() && shown !== trips) setShown(trips);
  return <TripList trips={shown} />;
}

const TripList = memo(function TripList({ trips }: { trips: Kept<TripInput>[] | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletions = useSyncedState((state) => Object.values(state.trips).filter((row) => !row.content).length);
  const create = { label: t('trips.create'), onPress: () => navigation.navigate('TripEditor') };
  return (
    <Screen title={t('trips.title')} subtitle={t('trips.subtitle')} scrolls={false}>
      <List
        source={{ items: trips, refresh: syncRecords }}
        renderItem={(trip) => <TripCard trip={trip} />}
        header={deletions ? <Notice message={t('trips.deletionsWaiting', { count: deletions })} /> : undefined}
        empty={{ icon: Route, title: t('trips.emptyTitle'), message: t('trips.emptyMessage'), action: create }}
      />
      {trips?.length ? <FloatingButton icon={Plus} {...create} /> : null}
    </Screen>
  );
});
