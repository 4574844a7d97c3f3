import { replyInputSchema, type Review } from '@delta/shared/schemas/review';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../hooks/useForm';
import { api } from '../../services/api';
import { Form, SubmitButton } from '../form/Form';
import { DeleteButton } from '../ui/DeleteButton';
import { Sheet } from '../ui/Sheet';
import { CommentField } from './CommentField';
import { ReviewCard } from './ReviewCard';

export function ReplySheet({ review, onClose }: { review: Review; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const params = { id: review.id };
  const form = useForm({
    schema: replyInputSchema,
    draftName: `reply.${review.id}`,
    initialValues: { comment: review.reply?.comment ?? '' },
    onSubmit: (body) => api.putReply({ params, body }).then(onClose),
  });
  return (
    <Sheet
      title={t(review.reply ? 'reviews.editReply' : 'reviews.reply')}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('reviews.publishReply')} />}
    >
      <ReviewCard review={{ ...review, reply: null }} />
      <Form form={form}>
        <CommentField label={t('reviews.replyLabel')} />
      </Form>
      {review.reply && (
        <DeleteButton
          label={t('reviews.deleteReply')}
          question={t('reviews.deleteReplyQuestion')}
          onDelete={() => api.deleteReply({ params }).then(onClose)}
        />
      )}
    </Sheet>
  );
}
