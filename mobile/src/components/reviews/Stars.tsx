import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { Icon } from '../ui/Icon';

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;
const SIZE = 16;

/** An average fills its last star in part. */
export function Stars({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const label = t('reviews.stars', { count, replace: { count: format.number(count) } });
  return (
    <View accessible role="img" aria-label={label} className="flex-row gap-0.5">
      {STAR_VALUES.map((value) => (
        <View key={value}>
          <Icon icon={Star} size={SIZE} color={value <= count ? 'star' : 'outline'} filled={value <= count} />
          {value === Math.ceil(count) && value !== count && (
            <View className="absolute items-start overflow-hidden" style={{ width: SIZE * (count % 1) }}>
              <Icon icon={Star} size={SIZE} color="star" filled />
            </View>
          )}
        </View>
      ))}
    </View>
  );
}
