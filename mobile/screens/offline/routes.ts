import type { Area } from '@/navigation/area';

export type OfflineParams = Record<never, never>;

export const offlineArea: Area = { screens: [] };
