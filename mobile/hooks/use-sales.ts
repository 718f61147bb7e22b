import type { Sale, SaleDetail } from '@billiard-club/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchSale, fetchSales } from '@/api/sales';
import { useBranch } from '@/hooks/use-me';
import { usePagedList, type PagedQuery } from '@/hooks/use-paged-list';

export const useSale = (saleId: string, enabled: boolean): UseQueryResult<SaleDetail> =>
  useQuery({
    queryKey: ['sale', saleId],
    queryFn: () => fetchSale(saleId),
    enabled,
    gcTime: 0,
    staleTime: 0,
  });

/** Today's receipts, or the one that `search` names. Never kept: any sale puts it out of date. */
export const useReceipts = (search: string): PagedQuery<Sale> => {
  const branchId = useBranch().id;
  return usePagedList({
    queryKey: ['sales', branchId, search],
    fetchPage: (cursor) => fetchSales({ branchId, search: search || undefined, cursor }),
    gcTime: 0,
  });
};
