import { fuelAlong } from '@delta/shared/catalog/alongTrip';
import type { Point } from '@delta/shared/rules/geo';
import { eatsIntoReserve } from '@delta/shared/rules/tripCost';
import { useNavigation } from '@react-navigation/native';
import Fuel from 'lucide-react-native/icons/fuel';
import Sunset from 'lucide-react-native/icons/sunset';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAddBoat } from '../../hooks/useAddBoat';
import { useFormat } from '../../hooks/useFormat';
import { useTailoring } from '../../hooks/useTailoring';
import { litresText, tripTimeText } from '../../i18n/tripFormat';
import type { TripEditor } from '../../services/tripEditor';
import { useCatalog } from '../../store/catalog.store';
import { BusinessCard } from '../business/BusinessCard';
import { Notice } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

interface Props {
  editor: TripEditor;
}

export function SunsetWarning({ editor }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { endsAt, sunset, endsAfterSunset } = useStore(editor.plan, (plan) => plan.day);
  const date = useStore(editor.plan, (plan) => plan.trip.date);
  if (!endsAfterSunset || endsAt === null || sunset === null) return null;
  const times = { arrival: tripTimeText(endsAt, date, format), sunset: format.time(sunset) };
  return <Notice tone="warning" icon={Sunset} message={t('tripWarnings.sunset', times)} />;
}

export function TankWarning({ editor }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const litres = useStore(editor.plan, (plan) => plan.estimate.litres);
  const tank = useStore(editor.plan, (plan) => plan.boat?.tankLitres);
  const points = useStore(editor.plan, (plan) => plan.points);
  if (!tank || !eatsIntoReserve(litres, tank)) return null;
  const amounts = { litres: litresText(litres, format), tank: `${format.number(tank)} L` };
  return (
    <>
      <Notice tone="warning" icon={Fuel} message={t('tripWarnings.tank', amounts)} />
      <FuelSellers stops={points} />
    </>
  );
}

const FuelSellers = memo(function FuelSellers({ stops }: { stops: readonly Point[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const catalog = useCatalog();
  const sellers = useMemo(() => fuelAlong(catalog.businesses, stops), [catalog, stops]);
  if (!sellers.length) return <Text variant="detail">{t('tripWarnings.noFuelNear')}</Text>;
  return (
    <Section title={t('tripWarnings.fuelNear')} accent="amber">
      {sellers.map(({ business, stopIndex, km }) => (
        <BusinessCard
          key={business.id}
          business={business}
          whereabouts={t('tripWarnings.fromStop', { distance: format.distance(km), number: stopIndex + 1 })}
        />
      ))}
    </Section>
  );
});

/** Says what keeps the fuel out of the total. A visitor with no boat is not asked for one. */
export function FuelHint({ editor }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addBoat = useAddBoat(editor);
  const { nagsAboutBoat } = useTailoring().newTrip;
  const hasLegs = useStore(editor.plan, (plan) => plan.estimate.legs.length > 0);
  const knowsFuel = useStore(editor.plan, (plan) => plan.estimate.litres !== null);
  const hasPrice = useStore(editor.plan, (plan) => plan.trip.fuelPricePerLitre > 0);
  const boatId = useStore(editor.plan, (plan) => plan.boat && plan.trip.boatId);
  if (!hasLegs) return null;
  if (knowsFuel) return hasPrice ? null : <Notice icon={Fuel} message={t('tripWarnings.noFuelPrice')} />;
  if (!boatId && !nagsAboutBoat) return null;
  return (
    <Notice icon={Fuel} message={t(boatId ? 'tripWarnings.boatLacksData' : 'tripWarnings.noBoat')}>
      <Button
        compact
        tone="plain"
        label={t('tripWarnings.completeBoat')}
        onPress={boatId ? () => navigation.navigate('BoatEditor', { id: boatId }) : addBoat}
      />
    </Notice>
  );
}
