import { AppError, invalidField } from '../errors';
import { LIMITS } from '../limits';
import type { Command, Item, Product, StockMovement } from '../schemas';
import {
  byId,
  flag,
  mustFind,
  priced,
  put,
  refuseUnlessQueued,
  requireReason,
  type Work,
} from './work';

/** What can still be sold: stock less what is on open and unpaid bills. Null is not counted. */
export const stockLeft = (product: Product): number | null =>
  product.trackStock ? Math.max(0, product.stock - product.held) : null;

export const outOfStock = (productId: string, left: number): AppError =>
  new AppError('out_of_stock', `Only ${left} left`, { productId, left });

const currentProduct = (work: Work, id: string): Product | undefined =>
  byId(work.outcome.products, id) ?? byId(work.state.products, id);

/** A product as it joins a bill, which fixes its price. */
export const priceItem = (work: Work, productId: string, qty: number): Item => {
  const product = priced(work, mustFind(work.state.products, productId, 'Product'));
  if (product.archived) {
    const refusal = new AppError('wrong_state', `${product.name} is no longer sold`, { productId });
    refuseUnlessQueued(work, 'archived_product', refusal);
  }
  return { productId, name: product.name, qty, unitPrice: product.price };
};

interface StockChange {
  /** The change in what bills hold. */
  hold?: number;
  /** How many leave the stock, and why; negative when they come in. */
  out?: number;
  kind?: StockMovement['kind'];
}

export const changeStock = (work: Work, productId: string, change: StockChange): void => {
  // A device does not know a product that was archived while on a bill.
  const product = currentProduct(work, productId);
  if (!product) return;
  const { hold = 0, out = 0, kind } = change;
  let { stock } = product;
  const move = (movement: StockMovement['kind'], qty: number): void => {
    stock += qty;
    const reason = movement === 'sale' ? null : work.envelope.reason || null;
    work.outcome.movements.push({ productId, kind: movement, qty, reason });
  };

  const left = stockLeft(product);
  if (left !== null) {
    if (hold + out > left && !work.isForced) throw outOfStock(productId, left);
    // Held items can pass the stock too, when counting was switched on after they were served.
    const missing = Math.max(hold + out - left, out - stock);
    if (missing > 0) {
      flag(work, 'stock_shortfall');
      move('shortfall', missing);
    }
    if (kind && (out !== 0 || kind === 'count')) move(kind, 0 - out);
  }
  const sold = kind === 'sale' || kind === 'refund' ? out : 0;
  put(work.outcome.products, {
    ...product,
    stock,
    held: Math.max(0, product.held + hold),
    soldCount: product.soldCount + sold,
  });
};

const STOCK_SUMMARIES = { delivery: 'Delivery of', count: 'Counted', write_off: 'Wrote off' };

export const adjustStock = (work: Work, { targetId, body }: Command<'stock'>): void => {
  const product = mustFind(work.state.products, targetId, 'Product');
  const { kind, qty } = body;
  if (!product.trackStock) {
    throw new AppError('wrong_state', `Turn on stock counting for ${product.name} first`);
  }
  if (qty === 0 && kind !== 'count') throw invalidField('qty', 'Quantity must be at least 1');
  if (kind === 'write_off') requireReason(work);
  // Items on a bill have left the shelf but not yet the stock.
  const out = { delivery: -qty, write_off: qty, count: product.stock - product.held - qty }[kind];
  if (product.stock - out > LIMITS.stock) {
    throw new AppError('limit_reached', 'Stock can be at most 9,999,999');
  }
  changeStock(work, targetId, { out, kind });
  work.outcome.summary = `${STOCK_SUMMARIES[kind]} ${qty} × ${product.name}`;
};
