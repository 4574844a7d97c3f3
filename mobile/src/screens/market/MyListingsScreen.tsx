import { SELLER_LIFECYCLE } from '@delta/shared/rules/listings';
import { LISTING_STATUSES, type Listing, type ListingStatus } from '@delta/shared/schemas/listing';
import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListingRow } from '../../components/market/ListingRow';
import { PriceEditor } from '../../components/market/PriceEditor';
import { SellerActions } from '../../components/market/SellerActions';
import { SellerNotice } from '../../components/market/SellerNotice';
import { Button, FloatingButton, IconButton } from '../../components/ui/Button';
import { Chip, ChipRow } from '../../components/ui/Chip';
import { List } from '../../components/ui/List';
import { PinnedChips } from '../../components/ui/PinnedChips';
import { Screen } from '../../components/ui/Screen';
import { SearchBar } from '../../components/ui/SearchBar';
import { Sheet } from '../../components/ui/Sheet';
import { useApiList } from '../../hooks/useApi';
import { useFormat } from '../../hooks/useFormat';
import { useSettled } from '../../hooks/useSettled';
import { dotted } from '../../i18n/format';

export default function MyListingsScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const [status, setStatus] = useState<ListingStatus>();
  const [repricedId, setRepricedId] = useState<string>();
  const [managed, setManaged] = useState<Listing>();
  const q = useSettled(text).trim() || undefined;
  const source = useApiList('myListings', { query: { q, status } }, { keepPrevious: true });
  const post = (): void => navigation.navigate('ListingEditor');

  function row(listing: Listing): ReactElement {
    const { id, title } = listing;
    const about = (action: string): string => t('myListings.about', { action, title });
    const button = (label: string): { label: string; spokenLabel: string } => ({ label, spokenLabel: about(label) });
    return (
      <ListingRow
        listing={listing}
        detail={dotted(
          listing.businessId && listing.sellerName,
          t('listing.posted', { date: format.date(listing.createdAt) }),
        )}
        trailing={
          <IconButton icon={Ellipsis} label={about(t('myListings.manage'))} onPress={() => setManaged(listing)} />
        }
      >
        <SellerNotice key={id} listing={listing} />
        {repricedId === id ? (
          <PriceEditor listing={listing} onClose={() => setRepricedId(undefined)} />
        ) : (
          SELLER_LIFECYCLE[listing.status].editable && (
            <View className="flex-row flex-wrap gap-2">
              <Button
                compact
                tone="tinted"
                icon={Tag}
                {...button(t('myListings.changePrice'))}
                onPress={() => setRepricedId(id)}
                className="grow"
              />
              <Button
                compact
                tone="tinted"
                icon={Pencil}
                {...button(t('common.edit'))}
                onPress={() => navigation.navigate('ListingEditor', { id })}
                className="grow"
              />
            </View>
          )
        )}
      </ListingRow>
    );
  }

  const empty =
    q || status
      ? { icon: SearchX, title: t('market.noMatchTitle'), message: t('myListings.noMatchMessage') }
      : {
          icon: Tag,
          title: t('myListings.emptyTitle'),
          message: t('myListings.emptyMessage'),
          action: { label: t('market.postFirst'), onPress: post },
        };
  return (
    <Screen
      title={t('myListings.title')}
      scrolls={false}
      headerContent={<SearchBar label={t('myListings.search')} value={text} onChangeText={setText} />}
    >
      <PinnedChips>
        <ChipRow>
          {[undefined, ...LISTING_STATUSES].map((option) => (
            <Chip
              key={option ?? 'all'}
              label={option ? t(`listingStatuses.${option}`) : t('common.all')}
              selected={option === status}
              onPress={() => setStatus(option)}
            />
          ))}
        </ChipRow>
      </PinnedChips>
      <List source={source} renderItem={row} empty={empty} />
      {!repricedId && source.items?.length !== 0 && (
        <FloatingButton icon={Plus} label={t('market.post')} onPress={post} />
      )}
      {managed && (
        <Sheet title={managed.title} onClose={() => setManaged(undefined)}>
          <SellerActions listing={managed} onDone={() => setManaged(undefined)} />
        </Sheet>
      )}
    </Screen>
  );
}
