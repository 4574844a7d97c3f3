import type { Review } from '@delta/shared/schemas/review';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Reply from 'lucide-react-native/icons/reply';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSignedInAction } from '../../hooks/useSignedInAction';
import { useUser } from '../../store/session.store';
import { BlockButton } from '../account/BlockButton';
import { ReportButton } from '../moderation/ReportButton';
import { Button, IconButton } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { ReplySheet } from './ReplySheet';
import { ReviewCard } from './ReviewCard';

interface Props {
  review: Review;
  /** The user owns the reviewed business. */
  isOwner: boolean;
}

/** A review among a business's, with what the user may do about it. */
export function ReviewEntry({ review, isOwner }: Props): ReactElement {
  const { t } = useTranslation();
  const whenSignedIn = useSignedInAction();
  const isAuthor = useUser()?.id === review.authorId;
  // A sheet keeps its own review, since a recycled card may be given another while it is open.
  const [answering, setAnswering] = useState<Review>();
  const [inspecting, setInspecting] = useState<Review>();
  const options = (!isAuthor || review.reply) && (
    <IconButton
      tone="plain"
      icon={Ellipsis}
      label={t('reviews.options', { name: review.authorName })}
      className="-mr-2 -mt-2"
      onPress={() => whenSignedIn(() => setInspecting(review))}
    />
  );
  return (
    <>
      <ReviewCard review={review} title={isAuthor ? t('reviews.yours') : undefined} trailing={options}>
        {isOwner && (
          <Button
            compact
            tone="tinted"
            icon={Reply}
            label={t(review.reply ? 'reviews.editReply' : 'reviews.reply')}
            onPress={() => setAnswering(review)}
          />
        )}
      </ReviewCard>
      {answering && <ReplySheet review={answering} onClose={() => setAnswering(undefined)} />}
      {inspecting && <OptionsSheet review={inspecting} isOwner={isOwner} onClose={() => setInspecting(undefined)} />}
    </>
  );
}

function OptionsSheet({ review, isOwner, onClose }: Props & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { id, authorId, authorName: name, reply } = review;
  const isAuthor = useUser()?.id === authorId;
  return (
    <Sheet title={t('reviews.by', { name })} onClose={onClose}>
      {!isAuthor && (
        <View className="items-start">
          <ReportButton targetType="review" targetId={id} />
          <BlockButton userId={authorId} name={name} />
        </View>
      )}
      {reply && !isOwner && (
        <View className="items-start">
          <Text variant="label">{t('reviews.ownerReply')}</Text>
          <ReportButton targetType="reply" targetId={id} />
        </View>
      )}
    </Sheet>
  );
}
