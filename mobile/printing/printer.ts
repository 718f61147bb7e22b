import type { Receipt } from '@billiard-club/core';

export interface Printer {
  print: (receipt: Receipt) => Promise<void>;
}

export interface BluetoothDevice {
  id: string;
  name: string;
}

export interface BluetoothLink {
  /** For pairing, and the only call that may ask for permission. Null when it is refused. */
  findDevices: () => Promise<BluetoothDevice[] | null>;
  send: (deviceId: string, bytes: Uint8Array) => Promise<void>;
}

/** Characters on a line: 32 on a 58 mm roll, 42 or 48 on an 80 mm roll. */
export type Columns = 32 | 42 | 48;
