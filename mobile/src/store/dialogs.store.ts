import { create } from 'zustand';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  destructive?: boolean;
}

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

interface Dialogs {
  question: (Question & { answer(confirmed: boolean): void }) | null;
  toast: Toast | null;
}

export const useDialogs = create<Dialogs>(() => ({ question: null, toast: null }));

/** Stands in for `Alert.alert`, which does nothing on the web. */
export function askToConfirm(question: Question): Promise<boolean> {
  useDialogs.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useDialogs.setState({ question: null });
      resolve(confirmed);
    };
    useDialogs.setState({ question: { ...question, answer } });
  });
}

export function showToast(message: string, action?: Toast['action']): void {
  useDialogs.setState({ toast: { message, action } });
}
