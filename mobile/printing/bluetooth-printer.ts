import type { BluetoothLink, Columns, Printer } from '@/printing/printer';
import { receiptBytes } from '@/printing/receipt-bytes';

export const bluetoothPrinter = (
  link: BluetoothLink,
  deviceId: string,
  columns: Columns,
): Printer => ({
  print: (receipt) => link.send(deviceId, receiptBytes(receipt, columns)),
});
