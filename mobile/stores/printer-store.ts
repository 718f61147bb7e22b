import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { BluetoothDevice, Columns } from '@/printing/printer';
import { deviceStorage } from '@/stores/device-storage';

interface PrinterSettings {
  /** Null prints through the system's dialog. */
  device: BluetoothDevice | null;
  columns: Columns;
  afterEverySale: boolean;
}

export const usePrinterStore = create<PrinterSettings>()(
  persist((): PrinterSettings => ({ device: null, columns: 32, afterEverySale: false }), {
    name: 'printer',
    storage: deviceStorage(),
  }),
);
