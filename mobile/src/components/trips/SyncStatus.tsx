import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { codeText } from '../../i18n/errorText';
import type { SyncedRow } from '../../store/SyncedRecords';
import { Badge, Notice } from '../ui/Badge';
import { Button } from '../ui/Button';

interface Props {
  row: Pick<SyncedRow, 'waiting' | 'refusal'>;
  onRetry?(): void;
}

/** Says that a trip or boat is waiting to be sent, or why the server refused it. Nothing once it is in step. */
export function SyncStatus({ row: { waiting, refusal }, onRetry }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!refusal) return waiting ? <Badge tone="warning" label={t('common.waitingToSync')} /> : null;
  const reason = codeText(Object.values(refusal.fields ?? {})[0] ?? refusal.code);
  return (
    <Notice tone="danger" message={t('trips.refused', { reason })}>
      {onRetry && <Button compact tone="plain" label={t('common.retry')} onPress={onRetry} />}
    </Notice>
  );
}
