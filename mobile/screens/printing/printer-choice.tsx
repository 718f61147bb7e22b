import { useState, type ReactElement } from 'react';
import { Linking, Platform } from 'react-native';

import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { bluetooth } from '@/printing/bluetooth';
import type { BluetoothDevice } from '@/printing/printer';
import { usePrinterStore } from '@/stores/printer-store';

const SYSTEM_DIALOG = { value: '', label: 'Print dialog' };

const HINT = Platform.select({
  android: "Pair the printer in the phone's Bluetooth settings, then find it here.",
  ios: 'Switch the printer on, then find it here.',
  default:
    "Receipts open in the browser's print dialog. Choose your receipt printer there. Bluetooth printers need the phone app.",
});

export const PrinterChoice = (): ReactElement => {
  const device = usePrinterStore((state) => state.device);
  const [found, setFound] = useState<BluetoothDevice[] | null>([]);
  const others = (found ?? []).filter(({ id }) => id !== device?.id);
  const devices = [...others, ...(device ? [device] : [])].sort((a, b) =>
    a.name.localeCompare(b.name),
  );

  const find = async (): Promise<void> => {
    try {
      const result = (await bluetooth?.findDevices()) ?? null;
      setFound(result);
      if (result?.length === 0) toast.info('No printers found', { detail: HINT });
    } catch {
      toast.error('Could not look for printers', { detail: 'Check that Bluetooth is on.' });
    }
  };

  return (
    <Section title="Print on">
      <Text variant="muted">{HINT}</Text>
      {bluetooth && (
        <>
          <ChipGroup
            label="Printer"
            options={[
              SYSTEM_DIALOG,
              ...devices.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={device?.id ?? SYSTEM_DIALOG.value}
            onChange={(chosen) =>
              usePrinterStore.setState({ device: devices.find(({ id }) => id === chosen) ?? null })
            }
          />
          <Button label="Find printers" variant="outline" onPress={find} />
        </>
      )}
      {found === null && (
        <Notice
          message="The app is not allowed to use Bluetooth."
          action={
            <Button
              label="Open Settings"
              variant="outline"
              onPress={() => Linking.openSettings()}
            />
          }
        />
      )}
    </Section>
  );
};
