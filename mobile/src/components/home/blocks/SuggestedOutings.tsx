import { outingDays, routeKm, suggestOutings, type Outing } from '@delta/shared/catalog/outings';
import { useNavigation } from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { useCatalog } from '../../../store/catalog.store';
import { CATEGORY_LOOKS } from '../../../theme/categoryLooks';
import { Button } from '../../ui/Button';
import { RowCard } from '../../ui/Card';
import { Chip, ChipRow } from '../../ui/Chip';
import { Text } from '../../ui/Text';
import { Block } from './Block';

const MAX_TRIP_NAME = 80;

export function SuggestedOutings(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const catalog = useCatalog();
  const days = outingDays(useNow()).join();
  const offers = useMemo(
    () =>
      days
        .split(',')
        .map((day) => ({ day, outings: suggestOutings(catalog.businesses, day) }))
        .filter(({ outings }) => outings.length > 0),
    [catalog, days],
  );
  const [chosenDay, setChosenDay] = useState<string>();
  const offer = offers.find(({ day }) => day === chosenDay) ?? offers[0];
  if (!offer) return null;
  return (
    <Block title={t('outings.title')} accent="blue">
      <ChipRow className="-mx-4">
        {offers.map(({ day }) => (
          <Chip key={day} label={format.day(day)} selected={day === offer.day} onPress={() => setChosenDay(day)} />
        ))}
      </ChipRow>
      {offer.outings.map((outing) => (
        <OutingCard key={outing.theme} outing={outing} date={offer.day} />
      ))}
    </Block>
  );
}

function OutingCard({ outing: { theme, highlight, stops }, date }: { outing: Outing; date: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const name = t(`outings.name.${theme}`, { place: highlight.name }).slice(0, MAX_TRIP_NAME);
  const trip = { placeIds: stops.map(({ id }) => id).join(), name, date };
  return (
    <RowCard
      {...CATEGORY_LOOKS[highlight.category]}
      title={name}
      subtitle={t('outings.extent', { stops: stops.length, distance: format.distance(routeKm(stops)) })}
      onPress={() => navigation.navigate('Outing', trip)}
      footer={
        <Button
          compact
          tone="tinted"
          icon={Route}
          label={t('outings.plan')}
          spokenLabel={`${t('outings.plan')}: ${name}`}
          onPress={() => navigation.navigate('TripEditor', trip)}
        />
      }
    >
      <Text variant="caption">{stops.map((stop) => stop.name).join(' › ')}</Text>
    </RowCard>
  );
}
