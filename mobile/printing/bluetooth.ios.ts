import type BleManager from 'react-native-ble-manager';

import type { BluetoothLink } from '@/printing/printer';

const SCAN_SECONDS = 4;
const CONNECT_MS = 8000;
const STATE_CHECK_MS = 200;
const PACKET_BYTES = 20;
// The serial services that thermal printers offer over Bluetooth Low Energy.
const PRINT_SERVICE = /^(0000)?(18f0|ff00|ffe0)|^e7810a71|^49535343/i;

const wait = (ms: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, ms));

let starting: Promise<typeof BleManager> | undefined;

/** Starting is what makes iOS ask for permission, so it waits until a printer is wanted. */
const start = async (): Promise<typeof BleManager> => {
  const { default: manager } = await import('react-native-ble-manager');
  await manager.start({ showAlert: false });
  while (String(await manager.checkState()) === 'unknown') await wait(STATE_CHECK_MS);
  return manager;
};

export const bluetooth: BluetoothLink | null = {
  findDevices: async () => {
    const manager = await (starting ??= start());
    const state = String(await manager.checkState());
    if (state === 'unauthorized') return null;
    if (state !== 'on') throw new Error('Bluetooth is off');
    await manager.scan({ serviceUUIDs: [], seconds: SCAN_SECONDS });
    await wait(SCAN_SECONDS * 1000);
    const found = await manager.getDiscoveredPeripherals();
    return found.flatMap(({ id, name }) => (name ? [{ id, name }] : []));
  },
  send: async (deviceId, bytes) => {
    const manager = await (starting ??= start());
    try {
      // iOS would wait for ever for a printer that is off.
      const timeout = wait(CONNECT_MS).then(() => Promise.reject(new Error('No answer')));
      await Promise.race([manager.connect(deviceId), timeout]);
      const { characteristics = [] } = await manager.retrieveServices(deviceId);
      const target = characteristics.find(
        ({ service, properties }) =>
          PRINT_SERVICE.test(service) && Object.values(properties).includes('Write'),
      );
      if (!target) throw new Error('This device is not a receipt printer');
      await manager.write(
        deviceId,
        target.service,
        target.characteristic,
        [...bytes],
        PACKET_BYTES,
      );
    } finally {
      await manager.disconnect(deviceId);
    }
  },
};
