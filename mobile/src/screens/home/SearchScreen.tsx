import { MAX_SEARCH_LENGTH } from '@delta/shared/schemas/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecentlyViewed } from '../../components/home/RecentlyViewed';
import { Shortcuts } from '../../components/home/Shortcuts';
import { CategoryChips } from '../../components/search/CategoryChips';
import { SearchAnswer } from '../../components/search/SearchAnswer';
import { Screen } from '../../components/ui/Screen';
import { SearchBar } from '../../components/ui/SearchBar';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { useSearch } from '../../hooks/useSearch';
import { useTailoring } from '../../hooks/useTailoring';
import type { ScreenProps } from '../../navigation/screenTable';
import type { HomeParams } from '.';

export default function SearchScreen({ route }: ScreenProps<HomeParams['Search']>): ReactElement {
  const { t } = useTranslation();
  const { categoryOrder } = useTailoring();
  const [text, setText] = useState(route.params?.q?.slice(0, MAX_SEARCH_LENGTH) ?? '');
  const search = useSearch(text);
  return (
    <Screen
      title={t('search.title')}
      headerContent={<SearchBar label={t('search.prompt')} value={text} onChangeText={setText} autoFocus={!text} />}
    >
      {search ? (
        <SearchAnswer key={search.query} {...search} />
      ) : (
        <>
          <Text variant="detail">{t('search.hint')}</Text>
          <Section title={t('search.byCategory')}>
            <CategoryChips categories={categoryOrder} />
          </Section>
          <Section title={t('search.sections')}>
            <Shortcuts />
          </Section>
          <RecentlyViewed />
        </>
      )}
    </Screen>
  );
}
