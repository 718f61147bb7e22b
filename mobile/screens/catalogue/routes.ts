import type { Area } from '@/navigation/area';

export type CatalogueParams = Record<never, never>;

export const catalogueArea: Area = { screens: [] };
