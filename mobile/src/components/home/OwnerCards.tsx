import { profileGaps } from '@delta/shared/rules/gaps';
import type { ManagedBusiness } from '@delta/shared/schemas/business';
import { useNavigation } from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiList } from '../../hooks/useApi';
import { useBlockedIds } from '../../hooks/useBlocked';
import { useFormat } from '../../hooks/useFormat';
import { useUser } from '../../store/session.store';
import { CATEGORY_LOOKS } from '../../theme/categoryLooks';
import { RatingLine } from '../business/RatingLine';
import { Stars } from '../reviews/Stars';
import { Badge, Notice } from '../ui/Badge';
import { Button } from '../ui/Button';
import { RowCard } from '../ui/Card';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { LinkCard } from './LinkCard';

const SHOWN = 2;
const STATUS_TONES = { pending: 'warning', approved: 'success', rejected: 'danger', hidden: 'danger' } as const;

export function OwnerCards(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useUser()?.role === 'business';
  const { items } = useApiList('myBusinesses', { query: {} });
  if (!items || (!items.length && !isOwner)) return null;
  const seeAll = { label: t('common.seeAll'), onPress: () => navigation.navigate('MyBusinesses') };
  return (
    <Section title={t('home.owner.title')} accent="green" action={items.length > SHOWN ? seeAll : undefined}>
      {items.slice(0, SHOWN).map((business) => (
        <OwnerCard key={business.id} business={business} />
      ))}
      {!items.length && (
        <LinkCard
          icon={Store}
          accent="green"
          title={t('home.owner.register')}
          subtitle={t('home.owner.registerWhy')}
          onPress={() => navigation.navigate('BusinessEditor')}
        />
      )}
    </Section>
  );
}

function OwnerCard({ business }: { business: ManagedBusiness }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, name, category, status, views, rejectionReason, ratingCount } = business;
  const gaps = profileGaps(business).map((gap) => t(`home.owner.gap.${gap}`));
  const edit = (): void => navigation.navigate('BusinessEditor', { id });
  return (
    <RowCard
      {...CATEGORY_LOOKS[category]}
      title={name}
      onPress={() => navigation.navigate('Business', { id })}
      footer={
        <>
          {status === 'rejected' && rejectionReason ? (
            <Notice tone="warning" message={rejectionReason}>
              <Button compact tone="plain" label={t('common.edit')} onPress={edit} />
            </Notice>
          ) : null}
          {ratingCount > 0 && <LatestReviews businessId={id} />}
          {gaps.length > 0 && (
            <Notice message={t('home.lacks', { gaps: gaps.join(', ') })}>
              <Button compact tone="plain" label={t('home.owner.complete')} onPress={edit} />
            </Notice>
          )}
        </>
      }
    >
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Badge tone={STATUS_TONES[status]} label={t(`businessStatus.${status}`)} />
        <RatingLine rating={business} />
        <Text variant="detail">{t('home.owner.views', { count: views, views: format.number(views) })}</Text>
      </View>
    </RowCard>
  );
}

function LatestReviews({ businessId }: { businessId: string }): ReactElement {
  const blocked = useBlockedIds();
  const { items = [] } = useApiList('listReviews', { params: { id: businessId }, query: {} });
  return (
    <>
      {items
        .filter(({ authorId }) => !blocked.has(authorId))
        .slice(0, SHOWN)
        .map(({ id, authorName, stars, comment }) => (
          <View key={id} className="gap-1 rounded-control bg-page p-3">
            <View className="flex-row flex-wrap items-center gap-2">
              <Stars count={stars} />
              <Text variant="label" className="shrink">
                {authorName}
              </Text>
            </View>
            {comment ? (
              <Text variant="detail" numberOfLines={2}>
                {comment}
              </Text>
            ) : null}
          </View>
        ))}
    </>
  );
}
