import type { Organisation } from '@billiard-club/core';

import { api } from '@/api/client';
import { refreshMe } from '@/stores/sign-in-store';

type ReceiptText = Partial<Pick<Organisation, 'receiptHeader' | 'receiptFooter'>>;

export const saveReceiptText = async (clubId: string, text: ReceiptText): Promise<void> => {
  await api.patch(`/organisations/${clubId}`, text);
  await refreshMe();
};
