import type { CashUp, Drawer } from '@billiard-club/core';

import { api } from '@/api/client';

export const fetchDrawer = (branchId: string): Promise<Drawer> => api.get('/drawer', { branchId });

export const fetchCashUp = (cashUpId: string): Promise<CashUp> => api.get(`/cash-ups/${cashUpId}`);
