import {
  amountField,
  DRAWER_ENTRY_LABELS,
  reasonField,
  type DrawerEntry,
} from '@billiard-club/core';
import type { ReactElement } from 'react';
import * as z from 'zod';

import { SubmitButton } from '@/components/form/submit-button';
import { TextField } from '@/components/form/text-field';
import { MoneyField } from '@/components/form/typed-fields';
import { Sheet } from '@/components/ui/sheet';
import { toast } from '@/components/ui/toast';
import { useAppForm } from '@/hooks/use-app-form';
import { runAndWait } from '@/hooks/use-counter';
import { useBranch } from '@/hooks/use-me';

const schema = z.object({ amount: amountField, reason: reasonField });

interface DrawerEntrySheetProps {
  kind: DrawerEntry['kind'];
  onClose: () => void;
}

export const DrawerEntrySheet = ({ kind, onClose }: DrawerEntrySheetProps): ReactElement => {
  const branchId = useBranch().id;
  const title = DRAWER_ENTRY_LABELS[kind];
  const form = useAppForm({
    schema,
    defaultValues: { amount: undefined, reason: '' },
    onSubmit: async (values) => {
      await runAndWait('drawer', { branchId, kind, ...values });
      toast.success(`${title} recorded`);
      onClose();
    },
  });
  return (
    <Sheet
      open
      title={title}
      onClose={() => void form.leave(onClose)}
      footer={<SubmitButton form={form} label="Save" />}
    >
      <MoneyField form={form} name="amount" label="Amount" />
      {kind !== 'float' && <TextField form={form} name="reason" label="Reason" />}
    </Sheet>
  );
};
