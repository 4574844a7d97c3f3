import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { cancelDeletion, retryDeletion } from '../../services/deletion.service';
import { Notice } from '../ui/Badge';
import { Button } from '../ui/Button';

/** Says that a confirmed deletion has not reached the server. */
export function DeletionNotice(): ReactElement {
  const { t } = useTranslation();
  const [retry, busy] = useAction(retryDeletion);
  return (
    <>
      <Notice tone="warning" icon={Clock} message={t('deletion.waiting')} />
      <Button label={t('common.retry')} busy={busy} onPress={retry} />
      <Button tone="tinted" label={t('deletion.cancel')} onPress={() => void cancelDeletion()} />
    </>
  );
}
