import { useRef, useState } from 'react';

const DOUBLE_TAP_MS = 350;

export interface SinglePress {
  press: () => void;
  /** The handler's promise has not settled. */
  busy: boolean;
  /** Presses are being ignored. */
  locked: boolean;
}

/** Ignores the second tap of a double tap, and every tap until the handler's promise settles. */
export const useSinglePress = (onPress: (() => unknown) | undefined): SinglePress => {
  // State alone would let two taps through before the next render.
  const held = useRef(false);
  const [locked, setLocked] = useState(false);
  const [busy, setBusy] = useState(false);

  const press = async (): Promise<void> => {
    if (held.current) return;
    held.current = true;
    setLocked(true);
    const pause = new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
    try {
      const result = onPress?.();
      if (result instanceof Promise) {
        setBusy(true);
        await result;
      }
    } finally {
      setBusy(false);
      await pause;
      held.current = false;
      setLocked(false);
    }
  };

  return { press: () => void press(), busy, locked };
};
