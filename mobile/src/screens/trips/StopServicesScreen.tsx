import type { Stage } from '@delta/shared/schemas/trip';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BusinessCard } from '../../components/business/BusinessCard';
import { MissingRecord } from '../../components/trips/MissingRecord';
import { Badge } from '../../components/ui/Badge';
import { List } from '../../components/ui/List';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { useCatalogSource } from '../../hooks/useCatalogSource';
import { useServicesNear } from '../../hooks/useServicesNear';
import { useStoredTrip } from '../../hooks/useStoredTrip';
import type { ScreenProps } from '../../navigation/screenTable';
import { CATEGORY_LOOKS } from '../../theme/categoryLooks';
import type { TripsParams } from '.';

export default function StopServicesScreen({ route }: ScreenProps<TripsParams['StopServices']>): ReactElement {
  const { t } = useTranslation();
  const { id, stageId } = route.params;
  const stage = useStoredTrip(id)?.stages.find((candidate) => candidate.id === stageId);
  return stage ? <Services stage={stage} /> : <MissingRecord title={t('tripServices.title')} />;
}

function Services({ stage }: { stage: Stage }): ReactElement {
  const { t } = useTranslation();
  const groups = useServicesNear(stage);
  const rows = useMemo(
    () =>
      groups.flatMap((group) =>
        group.items.map((business, index) => ({ id: business.id, business, opens: index === 0 ? group : undefined })),
      ),
    [groups],
  );
  return (
    <Screen
      title={t('tripServices.title')}
      subtitle={t('tripServices.subtitle', { label: stage.label })}
      scrolls={false}
    >
      <List
        source={useCatalogSource(rows)}
        empty={{ icon: MapPin, title: t('tripServices.none'), message: t('tripServices.noneMessage') }}
        renderItem={({ business, opens }) => (
          <View className="gap-3">
            {opens && (
              <Section title={t(`categories.${opens.category}`)} accent={CATEGORY_LOOKS[opens.category].accent}>
                {opens.count > opens.items.length && (
                  <Text variant="detail">
                    {t('tripServices.nearest', { shown: opens.items.length, total: opens.count })}
                  </Text>
                )}
              </Section>
            )}
            <BusinessCard business={business} from={stage}>
              {business.amenities.fuel && <Badge label={t('amenity.fuel')} />}
            </BusinessCard>
          </View>
        )}
      />
    </Screen>
  );
}
