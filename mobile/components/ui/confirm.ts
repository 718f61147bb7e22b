import { create } from 'zustand';

export interface ConfirmOptions {
  title: string;
  message?: string;
  /** Name the action: "Void session", not "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface ConfirmInput {
  label: string;
  placeholder?: string;
  /** For a password: hidden, and not trimmed. */
  secret?: boolean;
  maxLength?: number;
  /** Runs before the dialog closes. If it throws, the dialog shows why and keeps what was typed. */
  submit?: (text: string) => Promise<unknown>;
}

export interface Question extends ConfirmOptions {
  id: number;
  input?: ConfirmInput;
  /** `null` cancels. */
  answer: (text: string | null) => void;
}

export const useQuestionStore = create<{ current: Question | null }>(() => ({ current: null }));

let lastId = 0;

/** Cancels the open question, and says whether there was one. */
export const cancelQuestion = (): boolean => {
  const { current } = useQuestionStore.getState();
  current?.answer(null);
  return current !== null;
};

const ask = (options: ConfirmOptions & { input?: ConfirmInput }): Promise<string | null> =>
  new Promise((resolve) => {
    cancelQuestion();
    const id = ++lastId;
    const answer = (text: string | null): void => {
      if (id === lastId) useQuestionStore.setState({ current: null });
      resolve(text);
    };
    useQuestionStore.setState({ current: { ...options, id, answer } });
  });

/** Resolves to whether the person agreed or, with `input`, to what they typed (`null` if cancelled). */
export function confirm(options: ConfirmOptions & { input: ConfirmInput }): Promise<string | null>;
export function confirm(options: ConfirmOptions): Promise<boolean>;
export async function confirm(
  options: ConfirmOptions & { input?: ConfirmInput },
): Promise<string | null | boolean> {
  const text = await ask(options);
  return options.input ? text : text !== null;
}
