import {
  amountDue,
  billSession,
  byId,
  computeBill,
  outOfStock,
  stockLeft,
  type Amount,
  type Bill,
  type CounterState,
  type Item,
  type Session,
} from '@billiard-club/core';

import type { Cart } from '@/stores/cart-store';

/** What is about to be paid for: a stopped table's bill, or the retail cart. */
export interface Order {
  session: Session | null;
  items: Item[];
  member: Cart['member'];
  bill: Bill;
  due: Amount;
  /** Why it cannot be sold as it stands. */
  problems: string[];
}

export const tableOrder = (session: Session, now: string, discount?: Amount): Order => {
  const { items, memberId, memberName } = session;
  const bill = billSession(session, now, discount);
  const member = memberId ? { id: memberId, name: memberName ?? 'Member' } : null;
  return { session, items, member, bill, due: amountDue(bill.total, session), problems: [] };
};

export const cartOrder = (
  { products, branch }: CounterState,
  cart: Cart,
  now: string,
  manualDiscount?: Amount,
): Order => {
  const items: Item[] = [];
  const problems: string[] = [];
  for (const { productId, qty } of cart.lines) {
    const product = byId(products, productId);
    if (!product || product.archived) continue;
    items.push({ productId, qty, name: product.name, unitPrice: product.price });
    const left = stockLeft(product);
    if (left !== null && qty > left) {
      problems.push(`${product.name}: ${outOfStock(productId, left).message}`);
    }
  }
  const bill = computeBill({ ...branch, rates: [], events: [], now, items, manualDiscount });
  return { session: null, items, member: cart.member, bill, due: bill.total, problems };
};
