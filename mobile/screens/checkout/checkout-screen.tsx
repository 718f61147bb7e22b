import { byId, formatDuration, isOpen, isUnpaid, type PaymentInput } from '@billiard-club/core';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { counterNow, useCounter } from '@/hooks/use-counter';
import { useBranch, useCan } from '@/hooks/use-me';
import type { RouteProps } from '@/navigation/params';
import { CashSheet } from '@/screens/checkout/cash-sheet';
import { CounterPending } from '@/screens/checkout/counter-pending';
import { DiscountSheet } from '@/screens/checkout/discount-sheet';
import { cartOrder, tableOrder } from '@/screens/checkout/order';
import { OrderEditor } from '@/screens/checkout/order-editor';
import { PaymentBar } from '@/screens/checkout/payment-bar';
import { SplitSheet } from '@/screens/checkout/split-sheet';
import { useTakePayment, type Discount } from '@/screens/checkout/use-take-payment';
import { useCart } from '@/stores/cart-store';

const NothingToPay = ({
  message,
  onBack,
}: {
  message: string;
  onBack: () => void;
}): ReactElement => (
  <Screen title="Checkout">
    <EmptyState
      icon={ReceiptText}
      title="Nothing to pay"
      message={message}
      action={{ label: 'Go back', onPress: onBack }}
    />
  </Screen>
);

const Waiting = ({ carryOn }: { carryOn?: () => void }): ReactElement => (
  <>
    {carryOn && <Button variant="outline" label="Carry on without waiting" onPress={carryOn} />}
    <Button loading size="lg" label="Recording the payment" onPress={() => null} />
  </>
);

export const CheckoutScreen = ({ route, navigation }: RouteProps<'Checkout'>): ReactElement => {
  const view = useCounter((state) => state);
  const cart = useCart(useBranch().id);
  const canDiscount = useCan('sessions.void');
  const [discount, setDiscount] = useState<Discount>();
  const [sheet, setSheet] = useState<'cash' | 'split' | 'discount' | null>(null);
  const { pay, paying, carryOn } = useTakePayment();
  if (!view) return <CounterPending title="Checkout" />;

  const sessionId = route.params?.sessionId;
  const session = byId(view.sessions, sessionId);
  const off = discount?.manualDiscount;
  const order =
    paying ??
    (session ? tableOrder(session, counterNow(), off) : cartOrder(view, cart, counterNow(), off));
  if (!paying && (sessionId ? !session || !isUnpaid(session) : order.items.length === 0)) {
    const settled =
      session && isOpen(session)
        ? 'The table is still in play. Stop it first.'
        : 'This bill has been paid or voided.';
    return (
      <NothingToPay
        message={sessionId ? settled : 'The cart is empty.'}
        onBack={navigation.goBack}
      />
    );
  }

  const onClose = (): void => setSheet(null);
  const onPay = (payments: PaymentInput[]): void => {
    onClose();
    void pay(order, payments, discount);
  };
  const played = `${order.session?.tableName}, ${formatDuration(order.bill.playedSeconds)} played`;

  return (
    <Screen
      title="Checkout"
      subtitle={order.session ? played : 'Walk-in sale'}
      footer={
        paying ? (
          <Waiting carryOn={carryOn} />
        ) : (
          <PaymentBar order={order} onPay={onPay} onOpen={setSheet} />
        )
      }
    >
      <View className="gap-2" pointerEvents={paying ? 'none' : 'auto'}>
        <OrderEditor order={order}>
          {canDiscount && (
            <Button
              size="sm"
              variant="ghost"
              icon={Tag}
              label={discount ? 'Remove discount' : 'Discount'}
              onPress={() => (discount ? setDiscount(undefined) : setSheet('discount'))}
            />
          )}
        </OrderEditor>
      </View>
      <CashSheet open={sheet === 'cash'} order={order} onClose={onClose} onPay={onPay} />
      <SplitSheet open={sheet === 'split'} order={order} onClose={onClose} onPay={onPay} />
      <DiscountSheet open={sheet === 'discount'} onClose={onClose} onApply={setDiscount} />
    </Screen>
  );
};
