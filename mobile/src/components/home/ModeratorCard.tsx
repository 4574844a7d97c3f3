import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../hooks/useApi';
import { LinkCard } from './LinkCard';

export function ModeratorCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { items, loadMore } = useApiList('moderationQueue', { query: {} });
  const state = loadMore ? 'atLeast' : items?.length ? 'waiting' : 'clear';
  return (
    <LinkCard
      icon={ShieldCheck}
      accent={items?.length ? 'amber' : 'green'}
      title={t('home.moderator.title')}
      subtitle={items && t(`home.moderator.${state}`, { count: items.length })}
      onPress={() => navigation.navigate('Moderation')}
    />
  );
}
