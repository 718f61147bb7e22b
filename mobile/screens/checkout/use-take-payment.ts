import { AppError, type Amount, type PaymentInput } from '@billiard-club/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { toast } from '@/components/ui/toast';
import { runAndWait } from '@/hooks/use-counter';
import { useBranch } from '@/hooks/use-me';
import { errorMessage } from '@/lib/error-message';
import type { Order } from '@/screens/checkout/order';
import { EMPTY_CART, updateCart } from '@/stores/cart-store';

const CARRY_ON_AFTER_MS = 3000;

export interface Discount {
  manualDiscount: Amount;
  reason: string;
}

interface TakePayment {
  pay: (order: Order, payments: PaymentInput[], discount?: Discount) => Promise<void>;
  /** The order as it stood when paid, which stays on screen until the server answers. */
  paying: Order | null;
  /** Set once the server is slow: stops waiting, and leaves the sale in the queue. */
  carryOn?: () => void;
}

export const useTakePayment = (): TakePayment => {
  const navigation = useNavigation();
  const branchId = useBranch().id;
  const inFlight = useRef(false);
  const [paying, setPaying] = useState<Order | null>(null);
  const [slow, setSlow] = useState<AbortController | null>(null);

  const pay: TakePayment['pay'] = async (order, payments, discount) => {
    if (inFlight.current) return;
    inFlight.current = true;
    setPaying(order);
    const { session, member, bill } = order;
    const lines = order.items.map(({ productId, qty }) => ({ productId, qty }));
    const basket = session ? { sessionId: session.id } : { lines, memberId: member?.id };
    const waiting = new AbortController();
    const timer = setTimeout(() => setSlow(waiting), CARRY_ON_AFTER_MS);
    // Emptied first, or a restart during the wait would offer the same cart for sale again.
    if (!session) updateCart(branchId, EMPTY_CART);
    try {
      const body = { branchId, ...basket, ...discount, expectedTotal: bill.total, payments };
      const { outcome } = await runAndWait('sale', body, undefined, { carryOn: waiting.signal });
      if (navigation.isFocused()) {
        navigation.dispatch(StackActions.replace('Receipt', { saleId: outcome?.resultId }));
      } else toast.success('Payment recorded');
    } catch (error) {
      if (!session) updateCart(branchId, { lines, member });
      const hasChanged = error instanceof AppError && error.code === 'total_changed';
      toast.error(errorMessage(error), {
        detail: hasChanged
          ? 'Check the bill, then take payment again.'
          : 'No payment was recorded.',
      });
      inFlight.current = false;
      setPaying(null);
    } finally {
      clearTimeout(timer);
      setSlow(null);
    }
  };

  return { pay, paying, carryOn: slow ? (): void => slow.abort() : undefined };
};
