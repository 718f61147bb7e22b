import { create } from 'zustand';

export interface ToastOptions {
  detail?: string;
  /** Such as Undo or Reprint. */
  action?: { label: string; onPress: () => void };
}

export interface ToastMessage extends ToastOptions {
  kind: 'success' | 'error' | 'info';
  message: string;
}

const SHORT_MS = 3000;
const LONG_MS = 6000;

/** Kept outside the view, so that a toast outlives the sheet that raised it. */
export const useToastStore = create<{ current: ToastMessage | null }>(() => ({ current: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

const hide = (): void => useToastStore.setState({ current: null });

const show =
  (kind: ToastMessage['kind']) =>
  (message: string, options: ToastOptions = {}): void => {
    useToastStore.setState({ current: { kind, message, ...options } });
    clearTimeout(timer);
    timer = setTimeout(hide, kind === 'error' || options.action ? LONG_MS : SHORT_MS);
  };

export const toast = { success: show('success'), error: show('error'), info: show('info'), hide };
