import { routeKm } from '@delta/shared/catalog/outings';
import { daySchema } from '@delta/shared/schemas/common';
import { MAX_STAGES } from '@delta/shared/schemas/trip';
import { useNavigation } from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BusinessCard } from '../../components/business/BusinessCard';
import { DeltaMap } from '../../components/map/DeltaMap';
import { Notice } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { EmptyState, Skeleton } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { useFormat } from '../../hooks/useFormat';
import { dotted } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/screenTable';
import { useCatalog } from '../../store/catalog.store';
import { useConnection } from '../../store/connection.store';
import type { HomeParams } from '.';

export default function OutingScreen({ route: { params } }: ScreenProps<HomeParams['Outing']>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const catalog = useCatalog();
  const offline = useConnection((connection) => connection.offline);
  const placeIds = params?.placeIds ?? '';
  const stops = useMemo(
    () => [...new Set(placeIds.split(',', MAX_STAGES))].flatMap((id) => catalog.businesses.get(id) ?? []),
    [catalog, placeIds],
  );
  const pins = useMemo(
    () => stops.map(({ id, name, lat, lng }, index) => ({ id, label: name, lat, lng, number: index + 1 })),
    [stops],
  );
  const title = params?.name || t('outings.title');
  const day = daySchema.safeParse(params?.date).data;

  if (!stops.length) {
    const reason = catalog.version ? t('errors.not_found') : offline && t('errors.offline');
    return <Screen title={title}>{reason ? <EmptyState icon={Route} title={reason} /> : <Skeleton />}</Screen>;
  }
  return (
    <Screen
      title={title}
      subtitle={dotted(
        day && format.day(day),
        t('outings.extent', { stops: stops.length, distance: format.distance(routeKm(stops)) }),
      )}
      footer={
        <Button icon={Route} label={t('outings.plan')} onPress={() => navigation.navigate('TripEditor', params)} />
      }
    >
      <DeltaMap still pins={pins} className="h-56 rounded-panel" />
      {stops.map((business, index) => (
        <BusinessCard key={business.id} business={business}>
          <Text variant="label" className="text-primary">
            {dotted(
              t('outings.stop', { number: index + 1 }),
              index > 0 && t('outings.leg', { distance: format.distance(routeKm(stops.slice(index - 1, index + 1))) }),
            )}
          </Text>
        </BusinessCard>
      ))}
      <Notice message={t('outings.checkFirst')} />
    </Screen>
  );
}
