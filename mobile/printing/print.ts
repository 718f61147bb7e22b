import { bluetooth } from '@/printing/bluetooth';
import { oneAtATime } from '@/printing/one-at-a-time';
import { receiptHtml } from '@/printing/receipt-html';
import { openPrintDialog } from '@/printing/system-dialog';
import { usePrinterStore } from '@/stores/printer-store';

/** Prints on this device's chosen printer, or through the system's dialog. Rejects on failure. */
export const { print } = oneAtATime({
  print: async (receipt) => {
    const { device, columns } = usePrinterStore.getState();
    if (!bluetooth || !device) return openPrintDialog(receiptHtml(receipt, columns));
    const { bluetoothPrinter } = await import('@/printing/bluetooth-printer');
    return bluetoothPrinter(bluetooth, device.id, columns).print(receipt);
  },
});
