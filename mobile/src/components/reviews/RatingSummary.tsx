import type { Business } from '@delta/shared/schemas/business';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { STAR_VALUES, Stars } from './Stars';

const BEST_FIRST = [...STAR_VALUES].reverse();

/** The average beside a bar for each number of stars. */
export function RatingSummary({ business }: { business: Business }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { ratingAvg, ratingCount, starCounts } = business;
  return (
    <Card className="flex-row flex-wrap items-center justify-center gap-4">
      <View className="items-center gap-1">
        <Text variant="display">{format.number(ratingAvg, 1)}</Text>
        <Stars count={ratingAvg} />
        <Text variant="caption">{t('reviews.count', { count: ratingCount })}</Text>
      </View>
      <View className="min-w-32 flex-1 gap-1">
        {BEST_FIRST.map((stars) => {
          const count = starCounts[stars - 1] ?? 0;
          const spoken = { stars: t('reviews.stars', { count: stars }), reviews: t('reviews.count', { count }) };
          return (
            <View
              key={stars}
              accessible
              role="img"
              aria-label={t('reviews.share', spoken)}
              className="flex-row items-center gap-2"
            >
              <Text variant="caption">{stars}</Text>
              <View className="h-2 flex-1 overflow-hidden rounded-full bg-line">
                <View className="h-full rounded-full bg-star" style={{ width: `${(count / ratingCount) * 100}%` }} />
              </View>
              <Text variant="caption" className="min-w-6 text-right">
                {format.number(count)}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
