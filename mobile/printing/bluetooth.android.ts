import { PermissionsAndroid, Platform } from 'react-native';

import type { BluetoothLink } from '@/printing/printer';

const FIRST_VERSION_THAT_ASKS = 31;
const DRAIN_MS = 1000;

export const bluetooth: BluetoothLink | null = {
  findDevices: async () => {
    if (Number(Platform.Version) >= FIRST_VERSION_THAT_ASKS) {
      const answers = await PermissionsAndroid.requestMultiple([
        'android.permission.BLUETOOTH_CONNECT',
        'android.permission.BLUETOOTH_SCAN',
      ]);
      if (answers['android.permission.BLUETOOTH_CONNECT'] !== 'granted') return null;
    }
    const { default: classic } = await import('react-native-bluetooth-classic');
    const devices = await classic.getBondedDevices();
    return devices.map(({ address, name }) => ({ id: address, name: name || address }));
  },
  send: async (deviceId, bytes) => {
    const { default: classic } = await import('react-native-bluetooth-classic');
    const base64 = btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
    await classic.connectToDevice(deviceId);
    try {
      await classic.writeToDevice(deviceId, base64, 'base64');
      // Closing the socket discards whatever has not yet left the phone.
      await new Promise((resolve) => setTimeout(resolve, DRAIN_MS));
    } finally {
      await classic.disconnectFromDevice(deviceId);
    }
  },
};
