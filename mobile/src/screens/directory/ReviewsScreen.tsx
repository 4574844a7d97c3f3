import { REVIEW_SORTS, type ReviewSort } from '@delta/shared/schemas/review';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RatingSummary } from '../../components/reviews/RatingSummary';
import { ReviewEntry } from '../../components/reviews/ReviewEntry';
import { WriteReviewButton } from '../../components/reviews/WriteReviewButton';
import { List } from '../../components/ui/List';
import { PillSwitcher } from '../../components/ui/PillSwitcher';
import { Screen } from '../../components/ui/Screen';
import { useBusinessDetail } from '../../hooks/useBusinessDetail';
import { useReviews } from '../../hooks/useReviews';
import type { ScreenProps } from '../../navigation/screenTable';
import type { DirectoryParams } from '.';

export default function ReviewsScreen({ route }: ScreenProps<DirectoryParams['Reviews']>): ReactElement {
  const { t } = useTranslation();
  const { id } = route.params;
  const [sort, setSort] = useState<ReviewSort>('newest');
  const { published, isOwner } = useBusinessDetail(id);
  const reviews = useReviews(id, sort);
  const sorts = REVIEW_SORTS.map((value) => ({ value, label: t(`reviews.sort.${value}`) }));
  return (
    <Screen
      title={t('reviews.title')}
      subtitle={published?.name}
      scrolls={false}
      headerContent={<PillSwitcher label={t('reviews.sortBy')} options={sorts} value={sort} onChange={setSort} />}
      footer={published && !isOwner && <WriteReviewButton businessId={id} />}
    >
      <List
        key={sort}
        source={reviews}
        header={published?.ratingCount ? <RatingSummary business={published} /> : undefined}
        renderItem={(review) => <ReviewEntry review={review} isOwner={isOwner} />}
        empty={{ icon: Star, title: t('reviews.none') }}
      />
    </Screen>
  );
}
