import type { ModerationAction } from '@delta/shared/rules/moderation';
import type { ModerationItem } from '@delta/shared/schemas/moderation';
import { useNavigation } from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { Badge, Notice } from '../ui/Badge';
import { Button } from '../ui/Button';
import { RowCard } from '../ui/Card';
import { ItemContent } from './ItemContent';
import { actionLabel, headingOf, offeredActions } from './itemWording';
import { PersonLine } from './PersonLine';
import { ReportList } from './ReportList';

const REPORTS_ON_CARD = 3;

interface Props {
  item: ModerationItem;
  /** True while a decision is on its way. */
  busy: boolean;
  onDecide(action: ModerationAction): void;
  onShowReports(): void;
}

export function ModerationCard({ item, busy, onDecide, onShowReports }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { businessId, ...heading } = headingOf(item, useFormat());
  const { targetId: id, reports, reportCount } = item;
  const ownerless = item.targetType === 'business' && item.business.ownerId === null ? item.business : undefined;
  const lacksPin = ownerless?.lat === null && item.status === 'pending';
  const edit = (): void => navigation.navigate('BusinessEditor', { id });
  const open = (): void =>
    businessId ? navigation.navigate('Business', { id: businessId }) : navigation.navigate('Listing', { id });
  const spoken = (label: string): string => `${label}: ${heading.title}`;

  const footer = (
    <>
      {!ownerless && <PersonLine person={item.author} />}
      <ItemContent item={item} />
      {reports.length > 0 && <ReportList reports={reports.slice(0, REPORTS_ON_CARD)} />}
      {reportCount > REPORTS_ON_CARD && (
        <Button compact tone="plain" label={t('moderation.allReports')} onPress={onShowReports} />
      )}
      {lacksPin && <Notice tone="warning" icon={MapPinOff} message={t('errors.pin_required')} />}
      <View className="flex-row flex-wrap gap-2 pt-1">
        {ownerless && (
          <Button
            compact
            className="grow"
            tone={lacksPin ? 'primary' : 'tinted'}
            label={t(lacksPin ? 'moderation.setPin' : 'moderation.correct')}
            spokenLabel={spoken(t(lacksPin ? 'moderation.setPin' : 'moderation.correct'))}
            onPress={edit}
          />
        )}
        {offeredActions(item)
          .filter((action) => action !== 'approve' || !lacksPin)
          .map((action) => (
            <Button
              key={action}
              compact
              className="grow"
              tone={action === 'hide' || action === 'reject' ? 'destructive' : 'primary'}
              label={actionLabel(item, action)}
              spokenLabel={spoken(actionLabel(item, action))}
              disabled={busy}
              onPress={() => onDecide(action)}
            />
          ))}
      </View>
    </>
  );

  return (
    <RowCard {...heading} onPress={lacksPin ? edit : open} footer={footer}>
      <View className="flex-row flex-wrap gap-1">
        <Badge label={t(ownerless?.source ? 'moderation.imported' : `moderation.type.${item.targetType}`)} />
        {item.status === 'hidden' && <Badge tone="neutral" label={t('moderation.hiddenBadge')} />}
        {reportCount > 0 && <Badge tone="danger" label={t('moderation.reportCount', { count: reportCount })} />}
      </View>
    </RowCard>
  );
}
