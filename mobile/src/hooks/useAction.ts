import { useRef, useState } from 'react';
import { errorText } from '../i18n/errorText';
import { showToast } from '../store/dialogs.store';

/** Wraps what a button does: one run at a time, with the reason shown if it fails. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): [run: (...args: Args) => void, busy: boolean] {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  const run = (...args: Args): void => {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    action(...args)
      .catch((error: unknown) => showToast(errorText(error)))
      .finally(() => {
        running.current = false;
        setBusy(false);
      });
  };
  return [run, busy];
}
