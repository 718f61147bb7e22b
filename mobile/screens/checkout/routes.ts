import type { Area } from '@/navigation/area';

export type CheckoutParams = Record<never, never>;

export const checkoutArea: Area = { screens: [] };
