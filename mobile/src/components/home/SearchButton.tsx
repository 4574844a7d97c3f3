import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Looks like the search bar, and opens the screen that has the real one. */
export function SearchButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={`${t('search.title')}: ${t('search.prompt')}`}
      onPress={() => navigation.navigate('Search')}
      className="min-h-12 flex-row items-center gap-2 rounded-control bg-card px-3"
    >
      <Icon icon={Search} color="muted" size={18} />
      <Text capped className="flex-1 text-muted">
        {t('search.prompt')}
      </Text>
    </Touchable>
  );
}
