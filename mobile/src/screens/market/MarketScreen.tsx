import { activeFilters, tidySearch } from '@delta/shared/rules/marketSearch';
import { CONDITIONS, LISTING_KINDS, type MarketSearch } from '@delta/shared/schemas/listing';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterSheet } from '../../components/market/FilterSheet';
import { ListingGrid } from '../../components/market/ListingGrid';
import { ResultsBar } from '../../components/market/ResultsBar';
import { SortSheet } from '../../components/market/SortSheet';
import { FloatingButton } from '../../components/ui/Button';
import { Chip, ChipRow } from '../../components/ui/Chip';
import { PinnedChips } from '../../components/ui/PinnedChips';
import { Screen } from '../../components/ui/Screen';
import { SearchBar } from '../../components/ui/SearchBar';
import { useListings } from '../../hooks/useListings';
import { useSettled } from '../../hooks/useSettled';
import { dotted } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/screenTable';
import { useUser } from '../../store/session.store';
import type { MarketParams } from '.';

function searchIn(params: MarketParams['Market']): MarketSearch {
  return {
    kind: LISTING_KINDS.find((kind) => kind === params?.kind),
    condition: CONDITIONS.find((condition) => condition === params?.condition),
  };
}

export default function MarketScreen({ route: { params } }: ScreenProps<MarketParams['Market']>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const [sheet, setSheet] = useState<'filters' | 'sort'>();
  // A link that names filters starts a new search; coming back to the tab keeps the last one.
  const [chosen, setChosen] = useState({ params, search: searchIn(params) });
  const typed = params && params !== chosen.params ? searchIn(params) : chosen.search;
  const setSearch = (next: MarketSearch): void => setChosen({ params, search: next });
  const settledText = useSettled(typed.q);
  const search = tidySearch({ ...typed, q: typed.q && (settledText ?? '').trim() });
  const source = useListings(search);

  const post = (): void => navigation.navigate('ListingEditor');
  const empty = Object.keys(search).length
    ? {
        icon: SearchX,
        title: t('market.noMatchTitle'),
        message: t('market.noMatchMessage'),
        action: { label: t('marketFilters.clear'), onPress: () => setSearch({}) },
      }
    : {
        icon: Store,
        title: t('market.emptyTitle'),
        message: t('market.emptyMessage'),
        action: user ? { label: t('market.postFirst'), onPress: post } : undefined,
      };
  const sheetProps = { search: tidySearch(typed), onApply: setSearch, onClose: () => setSheet(undefined) };
  return (
    <Screen
      title={t('tabs.Market')}
      subtitle={t('market.subtitle')}
      scrolls={false}
      headerContent={
        <SearchBar label={t('market.search')} value={typed.q ?? ''} onChangeText={(q) => setSearch({ ...typed, q })} />
      }
    >
      <PinnedChips>
        <ChipRow>
          <Chip
            role="button"
            icon={SlidersHorizontal}
            label={dotted(t('marketFilters.title'), activeFilters(search).length)}
            onPress={() => setSheet('filters')}
          />
          {[undefined, ...LISTING_KINDS].map((kind) => (
            <Chip
              key={kind ?? 'all'}
              label={kind ? t(`listingKinds.${kind}`) : t('market.everything')}
              selected={kind === search.kind}
              onPress={() => setSearch(tidySearch({ ...typed, kind }))}
            />
          ))}
        </ChipRow>
      </PinnedChips>
      <ListingGrid
        // Another search starts at the top.
        key={JSON.stringify(search)}
        source={source}
        empty={empty}
        header={<ResultsBar search={search} onChange={setSearch} onSort={() => setSheet('sort')} />}
      />
      <FloatingButton icon={Plus} label={t('market.post')} onPress={post} />
      {sheet === 'filters' && <FilterSheet {...sheetProps} />}
      {sheet === 'sort' && <SortSheet {...sheetProps} />}
    </Screen>
  );
}
