import { AppError } from '../errors';
import { LIMITS } from '../limits';
import type { Item } from '../schemas';

export const countOf = (
  items: readonly Pick<Item, 'productId' | 'qty'>[],
  productId?: string,
): number =>
  items.reduce(
    (count, item) => count + (!productId || item.productId === productId ? item.qty : 0),
    0,
  );

/** One line per product and price, in order of first appearance. */
export const mergeItems = (items: readonly Item[]): Item[] => {
  const lines = new Map<string, Item>();
  for (const item of items) {
    const key = `${item.productId} ${item.unitPrice}`;
    const line = lines.get(key);
    lines.set(key, line ? { ...line, qty: line.qty + item.qty } : item);
  }
  return [...lines.values()];
};

export const assertItemLimits = (items: readonly Item[]): void => {
  if (items.length > LIMITS.billLines) {
    throw new AppError('limit_reached', `A bill has at most ${LIMITS.billLines} lines`);
  }
  if (items.some((item) => item.qty > LIMITS.quantity)) {
    throw new AppError('limit_reached', 'A line holds at most 9,999 of an item');
  }
};

interface ItemSplit<Wanted> {
  taken: Item[];
  rest: Item[];
  /** Wanted, but not among the items. */
  missing: Wanted[];
}

/** Takes the wanted quantities out of the items, first lines first. */
export const splitItems = <Wanted extends Pick<Item, 'productId' | 'qty'>>(
  items: readonly Item[],
  wanted: readonly Wanted[],
): ItemSplit<Wanted> => {
  const rest = items.map((item) => ({ ...item }));
  const taken: Item[] = [];
  const missing = wanted.map((want) => {
    let { qty } = want;
    for (const item of rest.filter(({ productId }) => productId === want.productId)) {
      const share = Math.min(qty, item.qty);
      taken.push({ ...item, qty: share });
      item.qty -= share;
      qty -= share;
    }
    return { ...want, qty };
  });
  const hasSome = ({ qty }: { qty: number }): boolean => qty > 0;
  return {
    taken: taken.filter(hasSome),
    rest: rest.filter(hasSome),
    missing: missing.filter(hasSome),
  };
};
