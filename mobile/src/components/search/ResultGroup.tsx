import { BEST_MATCHES } from '@delta/shared/catalog/TextIndex';
import type { SearchGroup } from '@delta/shared/rules/tailoring';
import type { SearchResults } from '@delta/shared/schemas/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePosition } from '../../hooks/usePosition';
import type { Accent } from '../../theme/tokens';
import { BusinessCard } from '../business/BusinessCard';
import { ListingTiles } from '../market/ListingTiles';
import { RentalCard } from '../rentals/RentalCard';
import { Button } from '../ui/Button';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

const SHOWN_AT_FIRST = 4;
const ACCENTS: Record<SearchGroup, Accent> = {
  businesses: 'green',
  listings: 'amber',
  places: 'pink',
  rentals: 'violet',
};

/** Starts short, so that one long group does not bury the next. */
export function ResultGroup({ group, results }: { group: SearchGroup; results: SearchResults }): ReactElement | null {
  const { t } = useTranslation();
  const position = usePosition();
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const count = results[group].length;
  if (!count) return null;
  return (
    <Section title={t(`search.group.${group}`)} accent={ACCENTS[group]}>
      {group === 'listings' ? (
        <ListingTiles listings={results.listings.slice(0, limit)} />
      ) : (
        results[group]
          .slice(0, limit)
          .map((business) =>
            group === 'rentals' ? (
              <RentalCard key={business.id} business={business} />
            ) : (
              <BusinessCard key={business.id} business={business} from={position} />
            ),
          )
      )}
      {count > limit ? (
        <Button
          tone="tinted"
          label={t('search.showMore', { more: count - limit })}
          onPress={() => setLimit(Infinity)}
        />
      ) : (
        count === BEST_MATCHES && <Text variant="detail">{t('search.narrowDown', { shown: count })}</Text>
      )}
    </Section>
  );
}
