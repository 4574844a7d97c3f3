import { sectionOf } from '@delta/shared/rules/sections';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FilterChips } from '../../components/directory/FilterChips';
import { ProfessionalCard } from '../../components/directory/ProfessionalCard';
import { SortButton } from '../../components/directory/SortButton';
import { Chip, ChipRow } from '../../components/ui/Chip';
import { List } from '../../components/ui/List';
import { PinnedChips } from '../../components/ui/PinnedChips';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useDirectory, type DirectoryFilters } from '../../hooks/useDirectory';
import { usePosition } from '../../hooks/usePosition';
import { useRegisterAction } from '../../hooks/useRegisterAction';
import { useTailoring } from '../../hooks/useTailoring';
import type { ScreenProps } from '../../navigation/screenTable';
import type { DirectoryParams } from '.';

export default function DirectoryScreen({ route }: ScreenProps<DirectoryParams['Directory']>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<BottomTabNavigationProp<DirectoryParams, 'Directory'>>();
  const position = usePosition();
  const register = useRegisterAction();
  const [filters, setFilters] = useState<DirectoryFilters>({});
  const [byDistance, setByDistance] = useState(false);
  const trades = useTailoring().categoryOrder.filter((category) => sectionOf(category) === 'directory');
  const trade = trades.find((category) => category === route.params?.category);
  const source = useDirectory(trade, filters, byDistance ? position : null);

  const chooseTrade = (category?: string): void => navigation.setParams({ category });
  function clearFilters(): void {
    setFilters({});
    chooseTrade();
  }
  const empty =
    trade || Object.values(filters).some(Boolean)
      ? {
          icon: SearchX,
          title: t('directory.noMatchTitle'),
          message: t('directory.noMatchMessage'),
          action: { label: t('directory.clearFilters'), onPress: clearFilters },
        }
      : { icon: Wrench, title: t('directory.emptyTitle'), message: t('directory.emptyMessage'), action: register };
  const count = source.items?.length ?? 0;

  return (
    <Screen title={t('directory.title')} subtitle={t('directory.subtitle')} scrolls={false}>
      <PinnedChips>
        <ChipRow>
          <Chip label={t('common.all')} selected={!trade} onPress={() => chooseTrade()} />
          {trades.map((category) => (
            <Chip
              key={category}
              label={t(`category.${category}`)}
              selected={category === trade}
              onPress={() => chooseTrade(category)}
            />
          ))}
        </ChipRow>
      </PinnedChips>
      <List
        source={source}
        question={trade}
        empty={empty}
        renderItem={(business) => <ProfessionalCard business={business} from={position} />}
        header={
          <>
            <View className="-mx-4 -mt-2">
              <FilterChips filters={filters} onChange={setFilters} />
            </View>
            {count > 0 && (
              <View className="flex-row flex-wrap items-center justify-between gap-2">
                <Text variant="detail" aria-live="polite">
                  {source.loadMore ? '' : t('directory.count', { count })}
                </Text>
                <SortButton byDistance={byDistance} hasPosition={position !== null} onChange={setByDistance} />
              </View>
            )}
          </>
        }
      />
    </Screen>
  );
}
