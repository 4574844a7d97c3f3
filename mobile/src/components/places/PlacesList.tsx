import { unknownsOf } from '@delta/shared/rules/discovery';
import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSession } from '../../store/session.store';
import { SortButton } from '../directory/SortButton';
import { Notice } from '../ui/Badge';
import { Button } from '../ui/Button';
import { List } from '../ui/List';
import { PinnedChips } from '../ui/PinnedChips';
import type { EmptyStateProps } from '../ui/States';
import { Text } from '../ui/Text';
import { Collections } from './Collections';
import { QuickFilters } from './FilterChips';
import { PlaceCard } from './PlaceCard';
import type { PlaceSearch } from './usePlaceSearch';

export function PlacesList({ search, chips }: { search: PlaceSearch; chips: ReactElement }): ReactElement {
  const { source, found, filters, around } = search;
  const empty = useEmptyState(search);
  return (
    <>
      <PinnedChips>
        {chips}
        <QuickFilters search={search} />
      </PinnedChips>
      <List
        // Other filters make another list, which starts at its top.
        key={JSON.stringify(filters)}
        source={{ ...source, items: found?.places }}
        header={<ListHeader search={search} />}
        renderItem={(place) => <PlaceCard place={place} unknowns={unknownsOf(place, filters, around.now)} />}
        empty={empty}
      />
    </>
  );
}

function ListHeader({ search }: { search: PlaceSearch }): ReactElement {
  const { t } = useTranslation();
  const { found, filters, filterCount, around, change } = search;
  const count = found?.places.length ?? 0;
  return (
    <>
      {filterCount === 0 && <Collections search={search} />}
      {count > 0 && (
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="detail" role="status">
            {t('places.count', { count })}
          </Text>
          {around.position && !filters.collection && (
            <SortButton
              hasPosition
              byDistance={Boolean(filters.byDistance)}
              onChange={(byDistance) => change({ byDistance })}
            />
          )}
        </View>
      )}
      {found?.unconfirmedCount && !filters.withUnconfirmed ? (
        <Notice message={t('places.moreUnconfirmed', { count: found.unconfirmedCount })}>
          <Button
            compact
            tone="plain"
            label={t('places.include')}
            spokenLabel={t('places.includeUnconfirmed')}
            onPress={() => change({ withUnconfirmed: true })}
          />
        </Notice>
      ) : null}
    </>
  );
}

function useEmptyState({ source, clear }: PlaceSearch): EmptyStateProps {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canAdd = useSession(({ user }) => user !== null && user.role !== 'boater');
  if (source.items?.length) {
    const action = { label: t('places.clearFilters'), onPress: clear };
    return { icon: SearchX, title: t('places.noMatch.title'), message: t('places.noMatch.message'), action };
  }
  const action = canAdd
    ? { label: t('places.empty.add'), onPress: () => navigation.navigate('BusinessEditor') }
    : undefined;
  return { icon: MapPin, title: t('places.empty.title'), message: t('places.empty.message'), action };
}
