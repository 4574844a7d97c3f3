import type { Listing } from '@delta/shared/schemas/listing';
import { useNavigation } from '@react-navigation/native';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../hooks/useApi';
import { useBlockedIds } from '../../../hooks/useBlocked';
import { ListingCard } from '../../market/ListingCard';
import { Carousel } from '../Carousel';
import { LinkCard } from '../LinkCard';
import { Block } from './Block';

const SHOWN = 6;

export function NewListings(): ReactElement {
  const { t } = useTranslation();
  const { data } = useApi('listListings', { query: { limit: SHOWN } });
  return <ListingBlock title={t('home.newListings')} listings={data?.items} />;
}

export function UsedGear(): ReactElement {
  const { t } = useTranslation();
  const parts = useApi('listListings', { query: { kind: 'part', condition: 'used', limit: SHOWN } }).data;
  const accessories = useApi('listListings', { query: { kind: 'accessory', condition: 'used', limit: SHOWN } }).data;
  const gear = parts && accessories && [...parts.items, ...accessories.items];
  const newest = gear?.sort((a, b) => b.createdAt.localeCompare(a.createdAt)).slice(0, SHOWN);
  return <ListingBlock title={t('home.usedGear')} listings={newest} condition="used" />;
}

interface Props {
  title: string;
  listings: readonly Listing[] | undefined;
  condition?: Listing['condition'];
}

function ListingBlock({ title, listings, condition }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const blocked = useBlockedIds();
  const shown = listings?.filter(({ sellerId }) => !blocked.has(sellerId));
  if (!shown) return null;
  if (!shown.length) {
    const sell = (): void => navigation.navigate('ListingEditor');
    return <LinkCard icon={Tag} accent="amber" title={t('home.sell')} subtitle={t('home.sellWhat')} onPress={sell} />;
  }
  const openMarket = (): void => navigation.navigate('Tabs', { screen: 'Market', params: { condition } });
  return (
    <Block title={title} accent="amber" onSeeAll={openMarket}>
      <Carousel>
        {shown.map((listing) => (
          <ListingCard key={listing.id} listing={listing} />
        ))}
      </Carousel>
    </Block>
  );
}
