import type { Area } from '@/navigation/area';

export type FloorParams = Record<never, never>;

export const floorArea: Area = { screens: [] };
