import { byId, paymentLabel, positiveAmountField } from '@billiard-club/core';
import type { ReactElement } from 'react';
import * as z from 'zod';

import { ChoiceField } from '@/components/form/choice-fields';
import { SubmitButton } from '@/components/form/submit-button';
import { MoneyField } from '@/components/form/typed-fields';
import { Screen } from '@/components/screen';
import { toast } from '@/components/ui/toast';
import { useAppForm } from '@/hooks/use-app-form';
import { runAndWait, useCounter } from '@/hooks/use-counter';
import { useMoney } from '@/hooks/use-money';
import type { RouteProps } from '@/navigation/params';
import { AmountRow } from '@/screens/checkout/bill-rows';
import { useMethods } from '@/screens/checkout/use-methods';

const schema = z.object({ amount: positiveAmountField, methodIndex: z.int() });

export const PayAheadScreen = ({ route, navigation }: RouteProps<'PayAhead'>): ReactElement => {
  const { sessionId } = route.params;
  const money = useMoney();
  const session = useCounter((view) => byId(view?.sessions ?? [], sessionId));
  const methods = useMethods(!!session?.memberId);
  const form = useAppForm({
    schema,
    defaultValues: { amount: undefined, methodIndex: 0 },
    onSubmit: async ({ amount, methodIndex }) => {
      const payments = [{ method: 'cash' as const, ...methods[methodIndex]?.value, amount }];
      await runAndWait('payAhead', { payments }, sessionId);
      toast.success(`${money(amount)} paid ahead`);
      navigation.goBack();
    },
  });

  return (
    <Screen
      title="Pay ahead"
      subtitle={session?.tableName}
      footer={<SubmitButton form={form} label="Take payment" />}
    >
      <MoneyField
        form={form}
        name="amount"
        label="Amount"
        hint="It comes off the bill at checkout, and any excess is handed back."
      />
      <ChoiceField
        form={form}
        name="methodIndex"
        label="Paid by"
        options={methods.map(({ label }, value) => ({ label, value }))}
      />
      {session?.paidAhead.map((payment, index) => (
        <AmountRow
          key={index}
          title="Already paid"
          detail={paymentLabel(payment)}
          amount={payment.amount}
        />
      ))}
    </Screen>
  );
};
