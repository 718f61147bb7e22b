import { formatMoney, type Amount } from '@billiard-club/core';
import { useCallback } from 'react';

import { useOrganisation } from '@/hooks/use-me';
import { DEVICE_LOCALE } from '@/lib/locale';

/** Formats amounts in the club's currency: `money('12.50')` is "£12.50". */
export const useMoney = (): ((amount: Amount) => string) => {
  const { currency } = useOrganisation();
  return useCallback((amount) => formatMoney(amount, currency, DEVICE_LOCALE), [currency]);
};
