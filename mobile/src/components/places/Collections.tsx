import { collectionsOf, type Collection } from '@delta/shared/rules/discovery';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trophy from 'lucide-react-native/icons/trophy';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Accent } from '../../theme/tokens';
import { ChipRow } from '../ui/Chip';
import { IconSquare } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { PlaceSearch } from './usePlaceSearch';

const MOST_TILES = 12;
const LOOKS: Record<Collection['name'], { icon: LucideIcon; accent: Accent }> = {
  open: { icon: Clock, accent: 'green' },
  best: { icon: Trophy, accent: 'amber' },
  new: { icon: Sparkles, accent: 'violet' },
  river: { icon: Waves, accent: 'blue' },
};

/** A row of tiles, each of which sets the filters that make its collection. */
export function Collections({ search: { found, around, change } }: { search: PlaceSearch }): ReactElement | null {
  const { t } = useTranslation();
  const collections = useMemo(() => collectionsOf(found?.places ?? [], around).slice(0, MOST_TILES), [found, around]);
  if (!collections.length) return null;
  return (
    <ChipRow className="-mx-4">
      {collections.map(({ name, count, filters }) => (
        <Touchable
          key={`${name} ${filters.area}`}
          onPress={() => change(filters)}
          className="flex-row items-center gap-2 rounded-panel bg-card p-2 pr-4"
        >
          <IconSquare {...LOOKS[name]} />
          <View>
            <Text variant="label">{name === 'river' ? filters.area : t(`places.collections.${name}`)}</Text>
            <Text variant="caption">{t('places.count', { count })}</Text>
          </View>
        </Touchable>
      ))}
    </ChipRow>
  );
}
