import { activeFilters, withoutFilters } from '@delta/shared/rules/marketSearch';
import type { MarketSearch } from '@delta/shared/schemas/listing';
import { useNavigation } from '@react-navigation/native';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useListingCount } from '../../hooks/useListings';
import { useConnection } from '../../store/connection.store';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';
import { filterLabel } from './filterLabels';
import { SavedSearches, SaveSearchButton } from './SavedSearches';

interface Props {
  search: MarketSearch;
  onChange(search: MarketSearch): void;
  onSort(): void;
}

/** Over the Market's results: the filters in force, how many match, and their order. */
export function ResultsBar({ search, onChange, onSort }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const count = useListingCount(search);
  const offline = useConnection((connection) => connection.offline);
  const filters = activeFilters(search);
  const isNarrowed = Object.keys(search).length > 0;
  const order = t(`marketSort.${search.sort ?? 'newest'}`);
  return (
    <>
      {!isNarrowed && <SavedSearches onOpen={onChange} />}
      {filters.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {filters.map((group) => {
            const label = filterLabel(group, search, format);
            return (
              <Chip
                key={group}
                role="button"
                removable
                label={label}
                spokenLabel={t('marketFilters.remove', { label })}
                onPress={() => onChange(withoutFilters(search, [group]))}
              />
            );
          })}
        </View>
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-1">
        <Text variant="detail" aria-live="polite">
          {count === undefined ? '' : t('market.results', { count, number: format.number(count) })}
        </Text>
        <View className="max-w-full flex-row flex-wrap gap-2">
          {isNarrowed ? (
            <SaveSearchButton search={search} isShown={count !== undefined && !offline} />
          ) : (
            <Button
              compact
              tone="tinted"
              icon={Store}
              capped
              className="px-2.5"
              label={t('storefront.short')}
              onPress={() => navigation.navigate('Storefronts')}
            />
          )}
          <Button
            compact
            tone="tinted"
            icon={ArrowDownUp}
            label={order}
            spokenLabel={t('marketFilters.sortedBy', { order })}
            capped
            className="px-2.5"
            onPress={onSort}
          />
        </View>
      </View>
    </>
  );
}
