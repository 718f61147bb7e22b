import { organisationUpdateSchema } from '@billiard-club/core';
import type { ReactElement } from 'react';

import { SubmitButton } from '@/components/form/submit-button';
import { TextField } from '@/components/form/text-field';
import { Section } from '@/components/ui/section';
import { toast } from '@/components/ui/toast';
import { saveReceiptText } from '@/hooks/receipt-text';
import { useAppForm } from '@/hooks/use-app-form';
import { useOrganisation } from '@/hooks/use-me';

const schema = organisationUpdateSchema.pick({ receiptHeader: true, receiptFooter: true });

export const ReceiptTextForm = (): ReactElement => {
  const { id, receiptHeader, receiptFooter } = useOrganisation();
  const form = useAppForm({
    schema,
    defaultValues: { receiptHeader, receiptFooter },
    onSubmit: async (values) => {
      await saveReceiptText(id, values);
      toast.success('Receipt text saved');
    },
  });
  return (
    <Section title="On every receipt of the club">
      <TextField
        form={form}
        name="receiptHeader"
        label="Header"
        hint="Such as your address and tax number"
        multiline
      />
      <TextField form={form} name="receiptFooter" label="Footer" multiline />
      <SubmitButton form={form} label="Save receipt text" />
    </Section>
  );
};
