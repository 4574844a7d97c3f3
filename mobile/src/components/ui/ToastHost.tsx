import type { ReactElement } from 'react';
import { Portal, Snackbar } from 'react-native-paper';
import { useKeyboardLift } from '../../hooks/useKeyboardLift';
import { useDialogs } from '../../store/dialogs.store';

const SHOWN_MS = 5000;
/** Clear of the tab bar and of a form's save bar. */
const LIFT = 84;

export function ToastHost(): ReactElement | null {
  const toast = useDialogs((dialogs) => dialogs.toast);
  const keyboardLift = useKeyboardLift();
  if (!toast) return null;
  return (
    <Portal>
      <Snackbar
        key={toast.message}
        visible
        duration={SHOWN_MS}
        action={toast.action}
        onDismiss={() => useDialogs.setState((dialogs) => (dialogs.toast === toast ? { toast: null } : dialogs))}
        wrapperStyle={{ bottom: LIFT + keyboardLift }}
        style={{ borderRadius: 14, pointerEvents: toast.action ? 'auto' : 'none' }}
      >
        {toast.message}
      </Snackbar>
    </Portal>
  );
}
