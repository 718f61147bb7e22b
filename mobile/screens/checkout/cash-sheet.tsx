import { subtractAmount, toCents, type Amount, type PaymentInput } from '@billiard-club/core';
import { useState, type ReactElement } from 'react';

import { MoneyInput } from '@/components/form/typed-inputs';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useMoney } from '@/hooks/use-money';
import { AmountRow } from '@/screens/checkout/bill-rows';
import type { Order } from '@/screens/checkout/order';

export interface PaymentSheetProps {
  open: boolean;
  order: Order;
  onClose: () => void;
  onPay: (payments: PaymentInput[]) => unknown;
}

export const CashSheet = ({ open, order, onClose, onPay }: PaymentSheetProps): ReactElement => {
  const money = useMoney();
  const [tendered, setTendered] = useState<Amount | null>(null);
  const [problem, setProblem] = useState<string>();
  const change = tendered && subtractAmount(tendered, order.due);
  const isEnough = !!change && toCents(change) >= 0n;

  const take = (): unknown =>
    isEnough
      ? onPay([{ method: 'cash', amount: order.due, tendered }])
      : setProblem(problem ?? `Too little cash: ${money(order.due)} is due`);

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title="Cash"
      subtitle={`${money(order.due)} due`}
      footer={<Button size="lg" label="Take cash" onPress={take} />}
    >
      <MoneyInput
        autoFocus
        label="Cash handed over"
        value={tendered}
        error={problem}
        onSubmitEditing={take}
        onChange={(amount, unreadable) => {
          setTendered(amount);
          setProblem(unreadable);
        }}
      />
      {isEnough && <AmountRow strong title="Change" amount={change} />}
    </Sheet>
  );
};
