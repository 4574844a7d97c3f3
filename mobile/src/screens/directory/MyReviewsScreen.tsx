import type { OwnReview } from '@delta/shared/schemas/review';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReviewCard } from '../../components/reviews/ReviewCard';
import { Button } from '../../components/ui/Button';
import { List } from '../../components/ui/List';
import { Screen } from '../../components/ui/Screen';
import { useApiList } from '../../hooks/useApi';

export default function MyReviewsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reviews = useApiList('myReviews', { query: {} });
  const browse = (): void => navigation.navigate('Tabs', { screen: 'Directory' }, { pop: true });
  return (
    <Screen title={t('reviews.mine')} scrolls={false}>
      <List
        source={reviews}
        renderItem={(review) => <OwnReviewCard review={review} />}
        empty={{
          icon: Star,
          title: t('reviews.noneOfMine'),
          message: t('reviews.noneOfMineMessage'),
          action: { label: t('reviews.browse'), onPress: browse },
        }}
      />
    </Screen>
  );
}

function OwnReviewCard({ review }: { review: OwnReview }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { businessId, businessName } = review;
  return (
    <ReviewCard review={review} title={businessName ?? t('reviews.businessGone')}>
      <Button
        compact
        tone="tinted"
        icon={Pencil}
        label={t('common.edit')}
        spokenLabel={t('reviews.edit')}
        onPress={() => navigation.navigate('ReviewForm', { businessId })}
      />
      {businessName !== null && (
        <Button
          compact
          tone="plain"
          label={t('reviews.seeBusiness')}
          onPress={() => navigation.navigate('Business', { id: businessId })}
        />
      )}
    </ReviewCard>
  );
}
