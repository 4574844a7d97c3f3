import { hasMatches } from '@delta/shared/catalog/CatalogSearch';
import type { SearchResults, Suggestion } from '@delta/shared/schemas/search';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlockedIds } from '../../hooks/useBlocked';
import type { Search } from '../../hooks/useSearch';
import { useTailoring } from '../../hooks/useTailoring';
import { errorText } from '../../i18n/errorText';
import { isOffline } from '../../services/RequestError';
import { BusinessCard } from '../business/BusinessCard';
import { Shortcuts } from '../home/Shortcuts';
import { Notice } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Section } from '../ui/Section';
import { EmptyState, Pending, Skeleton } from '../ui/States';
import { CategoryChips } from './CategoryChips';
import { ResultGroup } from './ResultGroup';

export function SearchAnswer({ query, results, source, error, refresh }: Search): ReactElement {
  const { t } = useTranslation();
  const { searchGroups } = useTailoring();
  const blocked = useBlockedIds();
  if (!results) return <Pending error={error} refresh={refresh} />;
  const shown: SearchResults = {
    ...results,
    listings: results.listings.filter(({ sellerId }) => !blocked.has(sellerId)),
  };
  const message = error && !isOffline(error) ? errorText(error) : t('search.listingsNeedConnection');
  return (
    <>
      {source === 'stored' && (
        <Notice icon={CloudOff} message={message}>
          <Button compact tone="plain" label={t('common.retry')} onPress={refresh} />
        </Notice>
      )}
      {hasMatches(shown) ? (
        searchGroups.map((group) => <ResultGroup key={group} group={group} results={shown} />)
      ) : (
        <NoMatch query={query} suggestions={shown.suggestions} />
      )}
      {source === 'waiting' && <Skeleton rows={1} />}
    </>
  );
}

function NoMatch({ query, suggestions }: { query: string; suggestions: Suggestion[] }): ReactElement {
  const { t } = useTranslation();
  const categories = suggestions.flatMap((suggestion) => (suggestion.type === 'category' ? [suggestion.category] : []));
  const businesses = suggestions.flatMap((suggestion) => (suggestion.type === 'business' ? [suggestion.business] : []));
  return (
    <>
      <EmptyState icon={SearchX} title={t('search.noResults', { query })} message={t('search.tryAgain')} />
      {categories.length > 0 && (
        <Section title={t('search.didYouMean')}>
          <CategoryChips categories={categories} />
        </Section>
      )}
      <Section title={t('search.sections')}>
        <Shortcuts />
      </Section>
      {businesses.length > 0 && (
        <Section title={t('search.mostViewed')} accent="amber">
          {businesses.map((business) => (
            <BusinessCard key={business.id} business={business} />
          ))}
        </Section>
      )}
    </>
  );
}
