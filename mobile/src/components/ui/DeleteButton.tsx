import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useAction } from '../../hooks/useAction';
import { askToConfirm } from '../../store/dialogs.store';
import { Button } from './Button';

interface Props {
  label: string;
  question: string;
  warning?: string;
  onDelete(): Promise<unknown>;
}

/** Asks first, and shows the reason if the deletion fails. */
export function DeleteButton({ label, question, warning, onDelete }: Props): ReactElement {
  const [remove, busy] = useAction(async () => {
    if (await askToConfirm({ title: question, message: warning, confirmLabel: label, destructive: true })) {
      await onDelete();
    }
  });
  return <Button tone="destructive" icon={Trash} label={label} busy={busy} onPress={remove} />;
}
