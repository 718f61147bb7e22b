import type { BluetoothLink } from '@/printing/printer';

/** A browser has none. The phones' versions are beside this file. */
export const bluetooth: BluetoothLink | null = null;
