import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;

export function Stars({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('reviews.stars', { count })} className="flex-row gap-0.5">
      {STAR_VALUES.map((value) => (
        <Icon key={value} icon={Star} size={16} color={value <= count ? 'star' : 'outline'} filled={value <= count} />
      ))}
    </View>
  );
}
