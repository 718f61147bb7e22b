import type { Area } from '@/navigation/area';
import { CounterRunner } from '@/screens/offline/counter-runner';

export type OfflineParams = Record<never, never>;

export const offlineArea: Area = { screens: [], overlay: CounterRunner };
