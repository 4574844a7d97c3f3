import type { Business } from '@delta/shared/schemas/business';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnReview, useReviews } from '../../hooks/useReviews';
import { isOffline } from '../../services/RequestError';
import { Button } from '../ui/Button';
import { Section } from '../ui/Section';
import { Pending } from '../ui/States';
import { Text } from '../ui/Text';
import { RatingSummary } from './RatingSummary';
import { ReviewEntry } from './ReviewEntry';
import { WriteReviewButton } from './WriteReviewButton';

const REVIEWS_SHOWN = 3;

/** The rating, the user's own review and the latest of the others. */
export function ReviewsSection({ business, isOwner }: { business: Business; isOwner: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, ratingCount } = business;
  const own = useOwnReview(id).data;
  const latest = useReviews(id, 'newest');
  const others = latest.items?.filter((review) => review.id !== own?.id) ?? [];
  const shown = (own ? [own, ...others] : others).slice(0, REVIEWS_SHOWN);
  return (
    <Section title={t('reviews.title')} accent="amber">
      {ratingCount ? <RatingSummary business={business} /> : !own && <Text variant="detail">{t('reviews.none')}</Text>}
      {!isOwner && <WriteReviewButton businessId={id} />}
      {shown.map((review) => (
        <ReviewEntry key={review.id} review={review} isOwner={isOwner} />
      ))}
      {ratingCount > 0 &&
        !latest.items &&
        (isOffline(latest.error) ? (
          <Text variant="detail">{t('reviews.needSignal')}</Text>
        ) : (
          <Pending {...latest} rows={1} />
        ))}
      {ratingCount > 1 && latest.items && (
        <Button
          tone="plain"
          label={t('reviews.seeAll', { count: ratingCount })}
          onPress={() => navigation.navigate('Reviews', { id })}
        />
      )}
    </Section>
  );
}
