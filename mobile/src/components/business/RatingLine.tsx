import type { Rating } from '@delta/shared/rules/ratings';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function RatingLine({ rating: { ratingAvg, ratingCount } }: { rating: Rating }): ReactElement {
  const { t } = useTranslation();
  const average = useFormat().number(ratingAvg, 1);
  if (!ratingCount) return <Text variant="detail">{t('rating.none')}</Text>;
  return (
    <View
      accessible
      role="img"
      aria-label={t('rating.spoken', { average, count: ratingCount })}
      className="flex-row items-center gap-1"
    >
      <Icon icon={Star} color="star" size={15} filled />
      <Text variant="label">{`${average} (${ratingCount})`}</Text>
    </View>
  );
}
