import type { ReactElement } from 'react';
import { useDialogs } from '../../store/dialogs.store';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Draws the question that `askToConfirm` is waiting on. */
export function ConfirmHost(): ReactElement | null {
  const question = useDialogs((dialogs) => dialogs.question);
  if (!question) return null;
  const { title, message, confirmLabel, destructive, answer } = question;
  return (
    <Sheet
      title={title}
      onClose={() => answer(false)}
      footer={
        <Button tone={destructive ? 'destructive' : 'primary'} label={confirmLabel} onPress={() => answer(true)} />
      }
    >
      {message ? <Text selectable>{message}</Text> : null}
    </Sheet>
  );
}
