import { NEARBY_KM } from '@delta/shared/catalog/BusinessIndex';
import type { Business } from '@delta/shared/schemas/business';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useCatalog } from '../../store/catalog.store';
import { BusinessCard } from '../business/BusinessCard';
import { Section } from '../ui/Section';

const SHOWN = 4;

/** The nearest other places, with their distance from this one. Nothing when there are none. */
export function NearbyPlaces({ business: { id, lat, lng } }: { business: Business }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const catalog = useCatalog();
  const now = useNow();
  const places = useMemo(
    () =>
      catalog.businesses
        .select({ section: 'places', sort: 'distance', lat, lng, withinKm: NEARBY_KM }, now, SHOWN + 1)
        .filter((place) => place.id !== id)
        .slice(0, SHOWN),
    [catalog, id, lat, lng, now],
  );
  if (!places.length) return null;
  return (
    <Section title={t('places.nearby')} accent="teal">
      {places.map((place) => (
        <BusinessCard
          key={place.id}
          business={place}
          from={{ lat, lng }}
          // Navigating would swap this screen's business, and Back would skip it.
          onPress={() => navigation.dispatch(StackActions.push('Business', { id: place.id }))}
        />
      ))}
    </Section>
  );
}
