import { daysBetween, deltaDay, deltaInstant } from '@delta/shared/rules/deltaTime';
import { documentStatus } from '@delta/shared/rules/documents';
import { useNavigation } from '@react-navigation/native';
import FileClock from 'lucide-react-native/icons/file-clock';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { codeText } from '../../i18n/errorText';
import { retryDocument } from '../../services/documents.service';
import type { KeptDocument } from '../../store/documents.store';
import { Badge, Notice } from '../ui/Badge';
import { Button } from '../ui/Button';
import { RowCard } from '../ui/Card';

const LOOKS = {
  valid: { icon: FileCheck, accent: 'green', tone: 'success' },
  expiring: { icon: FileClock, accent: 'amber', tone: 'warning' },
  expired: { icon: FileX, accent: 'red', tone: 'danger' },
} as const;

/** Opens the document, unless it is `still` because the document is already open. */
export function DocumentCard({ document, still }: { document: KeptDocument; still?: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const today = deltaDay(useNow());
  const { id, kind, expiresOn, waiting, refusal, isHeld } = document;
  const [retry, retrying] = useAction(() => retryDocument(id));
  const status = documentStatus(expiresOn, today);
  const { icon, accent, tone } = LOOKS[status];

  function expiry(): string {
    if (expiresOn === null) return t('boat.expiry.never');
    if (status !== 'expiring')
      return t(`boat.expiry.${status}`, { day: format.date(deltaInstant(expiresOn, '12:00')) });
    const count = daysBetween(today, expiresOn);
    return count ? t('boat.expiry.inDays', { count }) : t('boat.expiry.today');
  }

  return (
    <RowCard
      {...{ icon, accent }}
      title={t(`boat.kind.${kind}`)}
      subtitle={expiry()}
      onPress={still ? undefined : () => navigation.navigate('Document', { id })}
      footer={
        refusal && (
          <Notice tone="danger" message={t('boat.refused', { reason: codeText(refusal) })}>
            <Button compact tone="plain" label={t('common.retry')} busy={retrying} onPress={retry} />
          </Notice>
        )
      }
    >
      <View className="flex-row flex-wrap gap-1">
        <Badge tone={tone} label={t(`boat.status.${status}`)} />
        {waiting && !refusal && <Badge tone="neutral" label={t('common.waitingToSync')} />}
        {!isHeld && <Badge tone="neutral" label={t('boat.notDownloaded')} />}
      </View>
    </RowCard>
  );
}
