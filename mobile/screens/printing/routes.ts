import type { Area } from '@/navigation/area';

export type PrintingParams = Record<never, never>;

export const printingArea: Area = { screens: [] };
