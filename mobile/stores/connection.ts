import { create } from 'zustand';

interface ConnectionState {
  /** When requests stopped getting answers, by the device's clock; `null` while they get them. */
  offlineSince: number | null;
}

export const useConnectionStore = create<ConnectionState>(() => ({ offlineSince: null }));

export const isOffline = (): boolean => useConnectionStore.getState().offlineSince !== null;

export const useIsOffline = (): boolean =>
  useConnectionStore((state) => state.offlineSince !== null);

export const reportAnswered = (answered: boolean): void => {
  if (answered === isOffline()) {
    useConnectionStore.setState({ offlineSince: answered ? null : Date.now() });
  }
};

/** Returns the function that stops listening. */
export const onReconnect = (listener: () => void): (() => void) =>
  useConnectionStore.subscribe(({ offlineSince }) => offlineSince === null && listener());
