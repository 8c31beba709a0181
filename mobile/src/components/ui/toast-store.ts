import { create } from 'zustand';

export interface Toast {
  message: string;
  detail?: string;
  isWarning?: boolean;
  undo?(): Promise<unknown>;
}

export const useToast = create<{ toast?: Toast }>(() => ({}));

export const showToast = (toast: Toast | undefined): void => useToast.setState({ toast });

/** On screen the field is plain from its place, so its name in the API is left out. */
export function failureMessage(error: unknown): string {
  return error instanceof Error ? error.message.replace(/^[a-z][\w.]*: /, '') : 'Something went wrong. Try again.';
}

export const showFailure = (error: unknown): void => showToast({ message: failureMessage(error), isWarning: true });
