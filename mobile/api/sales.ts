import type { Page, Sale, SaleDetail } from '@billiard-club/core';

import { api } from '@/api/client';

export const fetchSale = (saleId: string): Promise<SaleDetail> => api.get(`/sales/${saleId}`);

export const fetchSales = (params: {
  branchId: string;
  search?: string;
  cursor?: string;
}): Promise<Page<Sale>> => api.get('/sales', params);
