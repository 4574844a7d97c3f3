import { bestRated, nearestFirst } from '@delta/shared/catalog/picks';
import { deltaClock } from '@delta/shared/rules/deltaTime';
import type { Business } from '@delta/shared/schemas/business';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../hooks/useNow';
import { usePosition } from '../../../hooks/usePosition';
import { useCatalog } from '../../../store/catalog.store';
import { RentalCard } from '../../rentals/RentalCard';
import { Block, BusinessBlock } from './Block';
import { useSurroundings } from './useSurroundings';

const TRADES_WITHIN_KM = 10;
const LUNCH_HOURS = { from: 11, until: 16 };

/** A list with no reviews in it is not called "best rated". */
const standing = (picks: readonly Business[]): 'rated' | 'unrated' => (picks[0]?.ratingCount ? 'rated' : 'unrated');

export function BestTrades(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { catalog, now, position, dock } = useSurroundings();
  const origin = position ?? dock;
  const { trades, isNear } = useMemo(() => {
    const section = 'directory';
    const near = origin ? catalog.businesses.select({ section, ...nearestFirst(origin, TRADES_WITHIN_KM) }, now) : [];
    return {
      trades: bestRated(near.length ? near : catalog.businesses.select({ section }, now)),
      isNear: near.length > 0,
    };
  }, [catalog, origin, now]);
  return (
    <BusinessBlock
      title={t(`home.trades.${isNear ? (position ? 'nearMe' : 'nearDock') : standing(trades)}`)}
      accent="green"
      businesses={trades}
      from={isNear ? origin : position}
      onSeeAll={() => navigation.navigate('Tabs', { screen: 'Directory' })}
    />
  );
}

export function OpenForLunch(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const catalog = useCatalog();
  const now = useNow();
  const open = useMemo(() => {
    const categories = ['restaurant', 'beach_bar'] as const;
    return bestRated(categories.flatMap((category) => catalog.businesses.select({ category, openNow: true }, now)));
  }, [catalog, now]);
  const hour = deltaClock(now).hour();
  return (
    <BusinessBlock
      title={t(hour >= LUNCH_HOURS.from && hour < LUNCH_HOURS.until ? 'home.openForLunch' : 'home.openToEat')}
      accent="amber"
      businesses={open}
      from={usePosition()}
      onSeeAll={() => navigation.navigate('Places', { openNow: 'true' })}
    />
  );
}

export function BestSights(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sights = useBestRated('poi');
  return (
    <BusinessBlock
      title={t(`home.sights.${standing(sights)}`)}
      accent="violet"
      businesses={sights}
      from={usePosition()}
      onSeeAll={() => navigation.navigate('Places', { category: 'poi' })}
    />
  );
}

export function BestRentals(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const companies = useBestRated('rental');
  if (!companies.length) return null;
  return (
    <Block title={t('home.rentals')} accent="violet" onSeeAll={() => navigation.navigate('Rentals')}>
      {companies.map((business) => (
        <RentalCard key={business.id} business={business} />
      ))}
    </Block>
  );
}

function useBestRated(category: Business['category']): Business[] {
  const catalog = useCatalog();
  const now = useNow();
  return useMemo(() => bestRated(catalog.businesses.select({ category }, now)), [catalog, category, now]);
}
