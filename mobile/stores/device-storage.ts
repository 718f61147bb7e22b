import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistStorage } from 'zustand/middleware';

/** Keys that start with this are wiped at sign-out. Nothing else is, so the queue survives. */
export const CACHE_PREFIX = 'cache:';

export const deviceStorage = <State>(): PersistStorage<State> | undefined =>
  createJSONStorage<State>(() => AsyncStorage);

export const wipeCaches = async (): Promise<void> => {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(CACHE_PREFIX)));
};
