import { estimateTrip } from '@delta/shared/rules/tripCost';
import type { TripInput } from '@delta/shared/schemas/trip';
import { useNavigation } from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import type { Kept } from '../../hooks/useSynced';
import { dotted } from '../../i18n/format';
import { estimateText } from '../../i18n/tripFormat';
import { useSyncedState } from '../../services/sync.service';
import { RowCard } from '../ui/Card';
import { Text } from '../ui/Text';
import { SyncStatus } from './SyncStatus';

interface Props {
  trip: Kept<TripInput>;
  /** Replaces opening the trip. */
  onPress?(): void;
}

export function TripCard({ trip, onPress, children }: PropsWithChildren<Props>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { name, date, stages, boatId, currency } = trip.content;
  const boat = useSyncedState((state) => (boatId ? state.boats[boatId]?.content : null));
  const { km, total } = estimateTrip(trip.content, boat);
  const stops = t('trips.stops', { count: stages.length });
  return (
    <RowCard
      icon={Route}
      accent="blue"
      title={name}
      subtitle={dotted(format.day(date), stops, stages.length > 1 && `≈\u00a0${format.distance(km)}`)}
      onPress={onPress ?? (() => navigation.navigate('TripEditor', { id: trip.id }))}
    >
      <Text variant="strong">{estimateText(total, currency, format)}</Text>
      <SyncStatus row={trip} />
      {children}
    </RowCard>
  );
}
