import { cashUpReceipt, saleReceipt, type CashUp, type Sale } from '@billiard-club/core';
import Printer from 'lucide-react-native/icons/printer';
import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { useBranch, useMe, useOrganisation } from '@/hooks/use-me';
import { printOrToast } from '@/printing/print-or-toast';
import { usePrinterStore } from '@/stores/printer-store';

interface PrintButtonProps {
  sale?: Sale;
  cashUp?: CashUp;
  /** Marks the paper as a copy. */
  copy?: boolean;
  /** The sale was just made: print it at once if this device prints after every sale. */
  auto?: boolean;
}

const printedAutomatically = new Set<string>();

export const PrintButton = ({ sale, cashUp, copy, auto }: PrintButtonProps): ReactElement => {
  const club = useOrganisation();
  const currentBranch = useBranch();
  const branch =
    useMe().branches.find(({ id }) => id === (sale ?? cashUp)?.branchId) ?? currentBranch;
  const afterEverySale = usePrinterStore((state) => state.afterEverySale);

  const printNow = async (): Promise<void> => {
    if (sale) await printOrToast(saleReceipt(sale, { club, branch, copy }));
    else if (cashUp) await printOrToast(cashUpReceipt(cashUp, { club, branch, copy }));
  };

  const printUnasked = useEffectEvent(printNow);
  const dueId = auto && afterEverySale ? sale?.id : undefined;
  useEffect(() => {
    if (!dueId || printedAutomatically.has(dueId)) return;
    printedAutomatically.add(dueId);
    void printUnasked();
  }, [dueId]);

  const label = cashUp ? 'Print cash-up' : copy ? 'Reprint receipt' : 'Print receipt';
  return <Button label={label} icon={Printer} variant="outline" onPress={printNow} />;
};
