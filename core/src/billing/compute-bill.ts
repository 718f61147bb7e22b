import {
  divideHalfUp,
  fromCents,
  smaller,
  sumCents,
  toCents,
  totalOf,
  ZERO,
  type Amount,
} from '../money/amount';
import type { Bill } from '../schemas/bill';
import type { BillInput } from './bill-input';
import { priceTableTime, type TableTime } from './table-time';

export const lineCents = (item: { qty: number; unitPrice: Amount }): bigint =>
  toCents(item.unitPrice) * BigInt(item.qty);

/** The bill from the table charge and its discount onwards. */
export const addUpBill = (
  tableCharge: bigint,
  discount: bigint,
  input: Pick<BillInput, 'items' | 'manualDiscount' | 'roundTo'>,
): Omit<Bill, keyof TableTime> => {
  const itemsTotal = sumCents((input.items ?? []).map(lineCents));
  const subtotal = tableCharge - discount + itemsTotal;
  const manualDiscount = smaller(toCents(input.manualDiscount ?? ZERO), subtotal);
  const exact = subtotal - manualDiscount;
  const coin = toCents(input.roundTo ?? '0.01');
  const total = divideHalfUp(exact, coin) * coin;
  return {
    tableCharge: fromCents(tableCharge),
    discount: fromCents(discount),
    itemsTotal: fromCents(itemsTotal),
    manualDiscount: fromCents(manualDiscount),
    rounding: fromCents(total - exact),
    total: fromCents(total),
  };
};

/** The only code that prices anything, on the phone and on the server. */
export const computeBill = (input: BillInput): Bill => {
  const time = priceTableTime(input);
  const tableCharge = totalOf(time.lines);
  // A percentage has two decimals too, so its hundredths are ten-thousandths of the whole.
  const discount = divideHalfUp(tableCharge * toCents(input.tier?.discountPct ?? '0'), 10_000n);
  return { ...time, ...addUpBill(tableCharge, discount, input) };
};
