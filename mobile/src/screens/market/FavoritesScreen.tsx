import type { FavoriteTarget } from '@delta/shared/schemas/favorite';
import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FavoriteCard } from '../../components/favorites/FavoriteCard';
import { List } from '../../components/ui/List';
import { PillSwitcher } from '../../components/ui/PillSwitcher';
import { Screen } from '../../components/ui/Screen';
import { useApiList } from '../../hooks/useApi';
import { useBlockedIds } from '../../hooks/useBlocked';

const TABS_TO_BROWSE = { listing: 'Market', business: 'Directory' } as const;

export default function FavoritesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const blocked = useBlockedIds();
  const [chosen, setChosen] = useState<FavoriteTarget['targetType']>();
  const lists = {
    listing: useApiList('myFavorites', { query: { targetType: 'listing' } }),
    business: useApiList('myFavorites', { query: { targetType: 'business' } }),
  };
  const hasOnlyBusinesses = lists.listing.items?.length === 0 && Boolean(lists.business.items?.length);
  const shown = chosen ?? (hasOnlyBusinesses ? 'business' : 'listing');
  const items = lists[shown].items?.filter(({ listing }) => !listing || !blocked.has(listing.sellerId));
  const options = (['listing', 'business'] as const).map((value) => ({ value, label: t(`favorites.${value}`) }));
  return (
    <Screen
      title={t('favorites.title')}
      scrolls={false}
      headerContent={<PillSwitcher label={t('favorites.title')} options={options} value={shown} onChange={setChosen} />}
    >
      <List
        key={shown}
        source={{ ...lists[shown], items }}
        renderItem={(favorite) => <FavoriteCard favorite={favorite} />}
        empty={{
          icon: Heart,
          title: t('favorites.emptyTitle'),
          message: t(`favorites.emptyMessage.${shown}`),
          action: {
            label: t(`favorites.browse.${shown}`),
            onPress: () => navigation.navigate('Tabs', { screen: TABS_TO_BROWSE[shown] }, { pop: true }),
          },
        }}
      />
    </Screen>
  );
}
