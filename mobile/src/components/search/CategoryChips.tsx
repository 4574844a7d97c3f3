import { sectionOf, type Category, type Section } from '@delta/shared/rules/sections';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CATEGORY_LOOKS } from '../../theme/categoryLooks';
import { Chip } from '../ui/Chip';

/** Each opens its category's section, filtered to it. */
export function CategoryChips({ categories }: { categories: readonly Category[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open: Record<Section, (category: Category) => void> = {
    directory: (category) => navigation.navigate('Tabs', { screen: 'Directory', params: { category } }, { pop: true }),
    places: (category) => navigation.navigate('Places', { category }),
    rentals: () => navigation.navigate('Rentals'),
    sellers: () => navigation.navigate('Tabs', { screen: 'Market' }, { pop: true }),
  };
  return (
    <View className="flex-row flex-wrap gap-2">
      {categories.map((category) => (
        <Chip
          key={category}
          role="button"
          icon={CATEGORY_LOOKS[category].icon}
          label={t(`categories.${category}`)}
          onPress={() => open[sectionOf(category)](category)}
        />
      ))}
    </View>
  );
}
