import type { Area } from '@/navigation/area';

export type ReportsParams = Record<never, never>;

export const reportsArea: Area = { screens: [] };
