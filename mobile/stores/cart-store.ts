import { countOf } from '@billiard-club/core';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { deviceStorage } from '@/stores/device-storage';

export interface Cart {
  lines: { productId: string; qty: number }[];
  member: { id: string; name: string } | null;
}

export const EMPTY_CART: Cart = { lines: [], member: null };

type Carts = Partial<Record<string, Cart>>;

/** One cart a branch, by its id. */
const useCartStore = create<Carts>()(
  persist((): Carts => ({}), { name: 'carts', storage: deviceStorage() }),
);

export const useCart = (branchId: string): Cart =>
  useCartStore((carts) => carts[branchId] ?? EMPTY_CART);

export const updateCart = (branchId: string, change: Partial<Cart>): void =>
  void useCartStore.setState((carts) => ({
    [branchId]: { ...(carts[branchId] ?? EMPTY_CART), ...change },
  }));

export const addToCart = (branchId: string, productId: string, change: number): void => {
  const { lines } = useCartStore.getState()[branchId] ?? EMPTY_CART;
  const line = { productId, qty: countOf(lines, productId) + change };
  const next = lines.some((each) => each.productId === productId)
    ? lines.map((each) => (each.productId === productId ? line : each))
    : [...lines, line];
  updateCart(branchId, { lines: next.filter(({ qty }) => qty > 0) });
};
