import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { signOut, unsentCount } from '../../services/account.service';
import { askToConfirm } from '../../store/dialogs.store';
import { Button } from '../ui/Button';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const [leave, busy] = useAction(async () => {
    const count = unsentCount();
    const warning = { title: t('signOut.unsent', { count }), message: t('signOut.unsentEffect') };
    if (count && !(await askToConfirm({ ...warning, confirmLabel: t('signOut.anyway'), destructive: true }))) return;
    await signOut();
  });
  return <Button tone="tinted" icon={LogOut} label={t('signOut.label')} busy={busy} onPress={leave} />;
}
