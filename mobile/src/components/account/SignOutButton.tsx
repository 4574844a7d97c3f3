import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { signOut, unsentCount } from '../../services/account.service';
import { cancelDeletion } from '../../services/deletion.service';
import { deletionWaits } from '../../store/deletion.store';
import { askToConfirm } from '../../store/dialogs.store';
import { Button } from '../ui/Button';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const [leave, busy] = useAction(async () => {
    const isSure = (title: string, message: string): Promise<boolean> =>
      askToConfirm({ title, message, confirmLabel: t('signOut.anyway'), destructive: true });
    const count = unsentCount();
    if (deletionWaits.get() && !(await isSure(t('signOut.deletionWaits'), t('signOut.deletionEffect')))) return;
    if (count && !(await isSure(t('signOut.unsent', { count }), t('signOut.unsentEffect')))) return;
    await cancelDeletion();
    await signOut();
  });
  return <Button tone="tinted" icon={LogOut} label={t('signOut.label')} busy={busy} onPress={leave} />;
}
