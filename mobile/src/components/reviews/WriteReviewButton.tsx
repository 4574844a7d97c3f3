import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnReview } from '../../hooks/useReviews';
import { Button } from '../ui/Button';

export function WriteReviewButton({ businessId }: { businessId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasReviewed = Boolean(useOwnReview(businessId).data);
  return (
    <Button
      tone="tinted"
      capped
      icon={Pencil}
      label={t(hasReviewed ? 'reviews.edit' : 'reviews.write')}
      onPress={() => navigation.navigate('ReviewForm', { businessId })}
    />
  );
}
