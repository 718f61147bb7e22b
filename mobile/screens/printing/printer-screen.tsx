import { testReceipt } from '@billiard-club/core';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { useBranch, useMe, useOrganisation } from '@/hooks/use-me';
import { printOrToast } from '@/printing/print-or-toast';
import { usePrinterStore } from '@/stores/printer-store';

import { PrinterChoice } from './printer-choice';
import { ReceiptTextForm } from './receipt-text-form';

const WIDTHS = [
  { value: 32, label: '58 mm' },
  { value: 48, label: '80 mm' },
  { value: 42, label: '80 mm, narrow' },
] as const;

export const PrinterScreen = (): ReactElement => {
  const { isOwner } = useMe();
  const club = useOrganisation();
  const branch = useBranch();
  const { device, columns, afterEverySale } = usePrinterStore();
  return (
    <Screen
      title="Printer"
      footer={
        <Button
          label="Test print"
          icon={Printer}
          onPress={() => printOrToast(testReceipt({ club, branch }))}
        />
      }
    >
      <PrinterChoice />
      <Section title="Paper">
        <ChipGroup
          label="Paper width"
          options={WIDTHS.filter(({ value }) => device || value !== 42 || columns === 42)}
          value={columns}
          onChange={(value) => usePrinterStore.setState({ columns: value })}
        />
        <SwitchRow
          label="Print after every sale"
          hint="On this device only"
          value={afterEverySale}
          onChange={(value) => usePrinterStore.setState({ afterEverySale: value })}
        />
      </Section>
      {isOwner && <ReceiptTextForm />}
    </Screen>
  );
};
