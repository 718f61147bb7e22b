import type { CashUp, Drawer } from '@billiard-club/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchCashUp, fetchDrawer } from '@/api/drawer';

export const useDrawer = (branchId: string): UseQueryResult<Drawer> =>
  useQuery({ queryKey: ['drawer', branchId], queryFn: () => fetchDrawer(branchId), gcTime: 0 });

export const useCashUp = (cashUpId: string): UseQueryResult<CashUp> =>
  useQuery({ queryKey: ['cash-up', cashUpId], queryFn: () => fetchCashUp(cashUpId), gcTime: 0 });
