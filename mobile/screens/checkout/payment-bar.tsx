import {
  negate,
  paymentLabel,
  planHandBack,
  toCents,
  type PaymentInput,
} from '@billiard-club/core';
import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { useMoney } from '@/hooks/use-money';
import { likelyNotes } from '@/screens/checkout/likely-notes';
import type { Order } from '@/screens/checkout/order';
import { useMethods } from '@/screens/checkout/use-methods';

interface PaymentBarProps {
  order: Order;
  onPay: (payments: PaymentInput[]) => unknown;
  onOpen: (sheet: 'cash' | 'split') => void;
}

/** Each of these takes the payment in one tap, except the two that open a sheet. */
export const PaymentBar = ({ order, onPay, onOpen }: PaymentBarProps): ReactElement => {
  const money = useMoney();
  const methods = useMethods(order.member !== null).slice(1);
  const { due: amount } = order;
  const disabled = order.problems.length > 0;

  if (toCents(amount) <= 0n) {
    const payments = planHandBack(order.session?.paidAhead ?? [], -toCents(amount));
    const parts = payments.map((part) => `${money(negate(part.amount))} (${paymentLabel(part)})`);
    const label = parts.length > 0 ? `Hand back ${parts.join(' and ')}` : 'Close the bill';
    return <Button size="lg" label={label} disabled={disabled} onPress={() => onPay(payments)} />;
  }

  const quiet = { size: 'sm', className: 'grow', disabled } as const;
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {methods.map(({ label, value }) => (
          <Button
            key={label}
            {...quiet}
            variant="outline"
            label={label}
            onPress={() => onPay([{ ...value, amount }])}
          />
        ))}
        <Button {...quiet} variant="outline" label="Split" onPress={() => onOpen('split')} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        {likelyNotes(amount).map((tendered) => (
          <Button
            key={tendered}
            {...quiet}
            variant="secondary"
            label={money(tendered)}
            aria-label={`Cash ${money(tendered)}`}
            onPress={() => onPay([{ method: 'cash', amount, tendered }])}
          />
        ))}
        <Button {...quiet} variant="secondary" label="Other cash" onPress={() => onOpen('cash')} />
      </View>
      <Button
        size="lg"
        icon={Banknote}
        label={`Exact cash ${money(amount)}`}
        disabled={disabled}
        onPress={() => onPay([{ method: 'cash', amount }])}
      />
    </>
  );
};
