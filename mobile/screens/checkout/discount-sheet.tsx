import { LIMITS, positiveAmountField, requiredText } from '@billiard-club/core';
import type { ReactElement } from 'react';
import * as z from 'zod';

import { SubmitButton } from '@/components/form/submit-button';
import { TextField } from '@/components/form/text-field';
import { MoneyField } from '@/components/form/typed-fields';
import { Sheet } from '@/components/ui/sheet';
import { useAppForm } from '@/hooks/use-app-form';
import type { Discount } from '@/screens/checkout/use-take-payment';

const schema = z.object({
  manualDiscount: positiveAmountField,
  reason: requiredText('Reason', LIMITS.reasonLength),
});

interface DiscountSheetProps {
  open: boolean;
  onClose: () => void;
  onApply: (discount: Discount) => void;
}

export const DiscountSheet = ({ open, onClose, onApply }: DiscountSheetProps): ReactElement => {
  const form = useAppForm({
    schema,
    defaultValues: { manualDiscount: undefined, reason: '' },
    askBeforeLeaving: false,
    onSubmit: (discount) => {
      onApply(discount);
      onClose();
    },
  });
  return (
    <Sheet
      open={open}
      onClose={onClose}
      title="Discount"
      footer={<SubmitButton form={form} label="Apply discount" />}
    >
      <MoneyField form={form} name="manualDiscount" label="Amount off" />
      <TextField form={form} name="reason" label="Reason" />
    </Sheet>
  );
};
