import { tidySearch } from '@delta/shared/rules/marketSearch';
import { CURRENCIES } from '@delta/shared/schemas/common';
import type { MarketSearch } from '@delta/shared/schemas/listing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dotted } from '../../i18n/format';
import { Chip } from '../ui/Chip';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface Props {
  search: MarketSearch;
  onApply(search: MarketSearch): void;
  onClose(): void;
}

/** An order by price needs a currency, so where none is chosen yet the same tap chooses it. */
export function SortSheet({ search, onApply, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const orders = [
    { sort: 'newest' as const, currency: search.currency },
    ...(search.currency ? [search.currency] : CURRENCIES).flatMap((currency) =>
      (['price_asc', 'price_desc'] as const).map((sort) => ({ sort, currency })),
    ),
  ];
  function choose(order: MarketSearch): void {
    onApply(tidySearch({ ...search, ...order }));
    onClose();
  }
  return (
    <Sheet title={t('marketFilters.sort')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('marketFilters.sort')} className="gap-2">
        {orders.map(({ sort, currency }) => (
          <Chip
            key={`${sort}${currency}`}
            label={dotted(t(`marketSort.${sort}`), sort !== 'newest' && currency && t(`currencyName.${currency}`))}
            selected={sort === (search.sort ?? 'newest')}
            onPress={() => choose({ sort, currency })}
          />
        ))}
      </View>
      <Text variant="detail">{t('marketFilters.currencyHint')}</Text>
    </Sheet>
  );
}
