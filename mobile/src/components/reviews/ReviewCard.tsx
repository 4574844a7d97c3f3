import type { Reply, Review } from '@delta/shared/schemas/review';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { dotted } from '../../i18n/format';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { Stars } from './Stars';

interface Props {
  review: Review;
  /** Replaces the author's name. */
  title?: string;
  /** A button in the upper corner. */
  trailing?: ReactNode;
}

/** A review with its reply. Children are its actions. */
export function ReviewCard({ review, title, trailing, children }: PropsWithChildren<Props>): ReactElement {
  const { t } = useTranslation();
  const { authorName, stars, comment, reply } = review;
  return (
    <Card className="gap-2">
      <View className="flex-row items-start gap-2">
        <View className="flex-1 gap-1">
          <Text variant="strong">{title ?? authorName}</Text>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Stars count={stars} />
            <Dateline {...review} />
          </View>
        </View>
        {trailing}
      </View>
      {comment ? <Text>{comment}</Text> : null}
      {reply && (
        <View className="gap-1 rounded-control bg-page p-3">
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Text variant="label">{t('reviews.ownerReply')}</Text>
            <Dateline {...reply} />
          </View>
          <Text variant="detail" className="text-ink">
            {reply.comment}
          </Text>
        </View>
      )}
      {children ? <View className="flex-row flex-wrap gap-2">{children}</View> : null}
    </Card>
  );
}

function Dateline({ createdAt, updatedAt, status }: Omit<Reply, 'comment'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Text variant="caption">{dotted(format.date(createdAt), updatedAt > createdAt && t('reviews.edited'))}</Text>
      {status === 'hidden' && <Badge tone="danger" label={t('reviews.hidden')} />}
    </>
  );
}
