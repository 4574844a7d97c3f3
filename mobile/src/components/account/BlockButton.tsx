import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useBlockedIds } from '../../hooks/useBlocked';
import { useSignedInAction } from '../../hooks/useSignedInAction';
import { blockUser, unblockUser } from '../../services/account.service';
import { askToConfirm, showToast } from '../../store/dialogs.store';
import { useUser } from '../../store/session.store';
import { Button } from '../ui/Button';

/** Blocks a user, or unblocks one who is blocked. Nothing is drawn for one's own account. */
export function BlockButton({ userId, name }: { userId: string; name: string }): ReactElement | null {
  const { t } = useTranslation();
  const isOwn = useUser()?.id === userId;
  const isBlocked = useBlockedIds().has(userId);
  const whenSignedIn = useSignedInAction();
  const [toggle, busy] = useAction(async () => {
    if (isBlocked) return unblockUser(userId);
    const question = { title: t('block.question', { name }), message: t('block.effect') };
    if (!(await askToConfirm({ ...question, confirmLabel: t('block.block'), destructive: true }))) return;
    await blockUser(userId, name);
    showToast(t('block.done', { name }));
  });
  if (isOwn) return null;
  return (
    <Button
      compact
      tone="plain"
      icon={isBlocked ? UserCheck : UserX}
      label={t(isBlocked ? 'block.unblock' : 'block.block')}
      spokenLabel={t(isBlocked ? 'block.unblockName' : 'block.blockName', { name })}
      busy={busy}
      onPress={() => whenSignedIn(toggle)}
    />
  );
}
