import { toCents, fromCents, positiveAmountField, type Member } from '@billiard-club/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import * as z from 'zod';

import { ChoiceField } from '@/components/form/choice-fields';
import { SubmitButton } from '@/components/form/submit-button';
import { MoneyField } from '@/components/form/typed-fields';
import { Sheet } from '@/components/ui/sheet';
import { refreshPeople } from '@/hooks/people-records';
import { useAppForm } from '@/hooks/use-app-form';
import { rememberMember, runAndWait } from '@/hooks/use-counter';
import { useBranch } from '@/hooks/use-me';
import { newId } from '@/lib/ids';

const schema = z.object({ amount: positiveAmountField, method: z.enum(['cash', 'card']) });
const METHODS = [
  { value: 'cash', label: 'Cash' },
  { value: 'card', label: 'Card' },
];

/** Takes money into a member's account: a repayment if they owe, and otherwise a top-up. */
export const AccountSheet = ({
  member,
  onClose,
}: {
  member: Member;
  onClose: () => void;
}): ReactElement => {
  const navigation = useNavigation();
  const branchId = useBranch().id;
  // One id for every try, so a retry cannot book the money twice.
  const [id] = useState(newId);
  const debt = -toCents(member.balance);
  const form = useAppForm({
    schema,
    defaultValues: { amount: debt > 0n ? fromCents(debt) : undefined, method: 'cash' },
    onSubmit: async (payment) => {
      const { name, phone, tierId, status } = member;
      rememberMember({ id: member.id, name, phone, tierId, status });
      const kind = toCents(payment.amount) <= debt ? 'repayment' : 'top_up';
      await runAndWait('account', { id, branchId, kind, payments: [payment] }, member.id);
      void refreshPeople();
      onClose();
      navigation.navigate('Receipt', { saleId: id });
    },
  });
  return (
    <Sheet
      open
      onClose={() => void form.leave(onClose)}
      title={debt > 0n ? 'Repayment' : 'Top up'}
      subtitle={member.name}
      footer={<SubmitButton form={form} label="Take payment" />}
    >
      <MoneyField form={form} name="amount" label="Amount" />
      <ChoiceField form={form} name="method" label="Paid by" options={METHODS} />
    </Sheet>
  );
};
