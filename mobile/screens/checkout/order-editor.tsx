import {
  LIMITS,
  multiplyAmount,
  negate,
  paymentLabel,
  toCents,
  type MemberBrief,
} from '@billiard-club/core';
import Plus from 'lucide-react-native/icons/plus';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { MemberPickerSheet } from '@/components/member-picker-sheet';
import { ProductPickerSheet } from '@/components/product-picker-sheet';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Stepper } from '@/components/ui/stepper';
import { useBranch } from '@/hooks/use-me';
import { useMoney } from '@/hooks/use-money';
import { AmountRow, TimeRows, TotalRows } from '@/screens/checkout/bill-rows';
import type { Order } from '@/screens/checkout/order';
import { changeItem, changeMember } from '@/screens/checkout/order-changes';

interface OrderEditorProps {
  order: Order;
  /** Further buttons, beside "Add item". */
  children?: ReactNode;
}

export const OrderEditor = ({ order, children }: OrderEditorProps): ReactElement => {
  const money = useMoney();
  const branch = useBranch();
  const [picker, setPicker] = useState<'product' | 'member' | null>(null);
  const { session, bill, items, member } = order;
  const close = (): void => setPicker(null);
  const pickMember = (picked: MemberBrief | null): void => {
    close();
    void changeMember(branch.id, session, picked);
  };

  return (
    <>
      {order.problems.map((problem) => (
        <Notice key={problem} tone="destructive" message={problem} />
      ))}
      <Card className="gap-3">
        {session && (
          <TimeRows
            lines={bill.lines}
            timeZone={session.timeZone}
            packageName={session.package?.name}
          />
        )}
        {items.map(({ productId, name, qty, unitPrice }) => (
          <AmountRow
            key={`${productId} ${unitPrice}`}
            title={name}
            detail={`${money(unitPrice)} each`}
            amount={multiplyAmount(unitPrice, qty)}
          >
            <Stepper
              label={name}
              value={qty}
              max={LIMITS.quantity}
              onChange={(next) => void changeItem(branch.id, session, productId, next - qty)}
            />
          </AmountRow>
        ))}
        <TotalRows totals={bill} />
        {session?.paidAhead.map((payment, index) => (
          <AmountRow
            key={index}
            title="Paid ahead"
            detail={paymentLabel(payment)}
            amount={negate(payment.amount)}
          />
        ))}
        {order.due !== bill.total && toCents(order.due) >= 0n && (
          <AmountRow strong title="Due" amount={order.due} />
        )}
      </Card>
      <View className="flex-row flex-wrap gap-2">
        <Button
          size="sm"
          variant="ghost"
          icon={Plus}
          label="Add item"
          onPress={() => setPicker('product')}
        />
        <Button
          size="sm"
          variant="ghost"
          icon={User}
          label={member?.name ?? 'Member'}
          onPress={() => setPicker('member')}
        />
        {children}
      </View>
      <ProductPickerSheet
        open={picker === 'product'}
        onClose={close}
        onPick={(product) => void changeItem(branch.id, session, product.id, 1)}
      />
      <MemberPickerSheet open={picker === 'member'} onClose={close} onPick={pickMember} />
    </>
  );
};
