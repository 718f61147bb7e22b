import { lineCents } from '../billing/compute-bill';
import { fromCents, sumCents, toCents, type Amount } from '../money/amount';
import { shareOut } from '../money/share';
import type { Bill, Item, Sale } from '../schemas';

/**
 * Shares a sale's revenue among table time and its lines, which is what a refund returns and what
 * reports count. A manual discount is shared in proportion. Rounding and adjustments fall on table
 * time where it can bear them, so that a drink keeps its shelf price.
 */
export const shareRevenue = (
  revenue: bigint,
  bill: Pick<Bill, 'tableCharge' | 'discount' | 'manualDiscount'>,
  items: readonly Item[],
  roundTo: Amount,
): Pick<Sale, 'tablePaid' | 'lines'> => {
  const tableCents = toCents(bill.tableCharge) - toCents(bill.discount);
  const weights = [tableCents, ...items.map(lineCents)];
  const coin = toCents(roundTo);
  const cuts = shareOut(toCents(bill.manualDiscount), weights, coin);
  const lineShares = weights.map((weight, index) => weight - (cuts[index] ?? 0n)).slice(1);
  const preferred = [revenue - sumCents(lineShares), ...lineShares];
  const fits = preferred.every((share) => share >= 0n) && (tableCents > 0n || preferred[0] === 0n);
  const [table = 0n, ...lines] = fits ? preferred : shareOut(revenue, weights, coin);
  return {
    tablePaid: fromCents(table),
    lines: items.map((item, index) => ({ ...item, paid: fromCents(lines[index] ?? 0n) })),
  };
};
