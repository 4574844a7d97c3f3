import { reviewInputSchema, type Review } from '@delta/shared/schemas/review';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Form, SubmitButton } from '../../components/form/Form';
import { CommentField } from '../../components/reviews/CommentField';
import { StarsField } from '../../components/reviews/StarsField';
import { Notice } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { DeleteButton } from '../../components/ui/DeleteButton';
import { Screen } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { useBusinessDetail } from '../../hooks/useBusinessDetail';
import { useForm } from '../../hooks/useForm';
import { useGoBack } from '../../hooks/useGoBack';
import { useOwnReview } from '../../hooks/useReviews';
import type { ScreenProps } from '../../navigation/screenTable';
import { api } from '../../services/api';
import { showToast } from '../../store/dialogs.store';
import { useUser } from '../../store/session.store';
import type { DirectoryParams } from '.';

export default function ReviewFormScreen({ route }: ScreenProps<DirectoryParams['ReviewForm']>): ReactElement {
  const { t } = useTranslation();
  const { businessId } = route.params;
  const { data: business, isOwner } = useBusinessDetail(businessId);
  const { data: review, error } = useOwnReview(businessId);
  // With no signal the form opens anyway: what is typed waits in its draft.
  if (isOwner || (review === undefined && !error)) {
    return (
      <Screen title={t('reviews.yours')} subtitle={business?.name}>
        {isOwner ? <Notice tone="warning" message={t('errors.own_business')} /> : <Skeleton rows={2} />}
      </Screen>
    );
  }
  return <ReviewForm key={review?.updatedAt} businessId={businessId} businessName={business?.name} review={review} />;
}

interface FormProps {
  businessId: string;
  businessName: string | undefined;
  review: Review | null | undefined;
}

function ReviewForm({ businessId, businessName, review }: FormProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const name = useUser()?.displayName;
  const params = { id: businessId };
  const form = useForm({
    schema: reviewInputSchema,
    draftName: `review.${businessId}`,
    initialValues: { stars: review?.stars ?? 0, comment: review?.comment ?? '' },
    async onSubmit(body) {
      const { status } = await api.putReview({ params, body });
      showToast(t(status === 'hidden' ? 'reviews.hiddenNotice' : 'reviews.saved'));
      goBack();
    },
  });
  return (
    <Screen
      title={t('reviews.yours')}
      subtitle={businessName}
      footer={<SubmitButton form={form} label={t(review ? 'common.save' : 'reviews.publish')} />}
    >
      {review?.status === 'hidden' && <Notice tone="warning" message={t('reviews.hiddenNotice')} />}
      <Form form={form}>
        <Card>
          <StarsField name="stars" label={t('reviews.rating')} />
        </Card>
        <CommentField label={t('reviews.comment')} placeholder={t('reviews.commentExample')} />
      </Form>
      <Text variant="detail">{t('reviews.signedAs', { name })}</Text>
      {review && (
        <DeleteButton
          label={t('reviews.delete')}
          question={t('reviews.deleteQuestion')}
          onDelete={() => api.deleteReview({ params }).then(goBack)}
        />
      )}
    </Screen>
  );
}
