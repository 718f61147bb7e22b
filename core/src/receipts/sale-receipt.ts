import { paymentLabel } from '../counter/payment-rules';
import { SALE_KIND_LABELS, saleReference } from '../counter/sale-record';
import { multiplyAmount, negate, subtractAmount, ZERO, type Amount } from '../money/amount';
import type { BillLine, Payment, Sale, SalePlay } from '../schemas';
import { formatDateTime, formatDuration } from '../time/format-time';
import {
  centre,
  entry,
  figure,
  heading,
  paragraph,
  RULE,
  type Receipt,
  type ReceiptContext,
  type ReceiptRow,
} from './receipt';

const TIME_LABELS: Record<BillLine['kind'], string> = {
  play: 'Play',
  round_up: 'Rounded up',
  minimum: 'Minimum',
  package: 'Package',
  overtime: 'Overtime',
};

const playRows = (play: SalePlay, context: ReceiptContext): ReceiptRow[] => [
  entry('Table', play.tableName, true),
  entry('From', formatDateTime(play.startedAt, context.branch.timeZone)),
  entry('To', formatDateTime(play.endedAt, context.branch.timeZone)),
  ...play.lines.map((line) => {
    const name = (line.kind === 'package' && play.packageName) || TIME_LABELS[line.kind];
    const rate = line.perHour ? ` at ${figure(line.perHour, context)}/h` : '';
    const peak = line.basis === 'peak' ? ' (peak)' : '';
    return entry(
      `${name} ${formatDuration(line.seconds)}${rate}${peak}`,
      figure(line.amount, context),
    );
  }),
];

const paymentRows = (payment: Payment, context: ReceiptContext): ReceiptRow[] => {
  const { amount, tendered, ahead } = payment;
  const change = tendered ? subtractAmount(tendered, amount) : ZERO;
  const paid = entry(
    paymentLabel(payment) + (ahead ? ' (paid ahead)' : ''),
    figure(tendered ?? amount, context),
  );
  return change === ZERO ? [paid] : [paid, entry('Change', figure(change, context))];
};

export const saleReceipt = (sale: Sale, context: ReceiptContext): Receipt => {
  const unlessZero = (label: string, amount: Amount): ReceiptRow[] =>
    amount === ZERO ? [] : [entry(label, figure(amount, context))];
  return [
    ...heading(context),
    ...(sale.kind === 'sale' ? [] : [centre(SALE_KIND_LABELS[sale.kind], true)]),
    sale.receiptNo === 0
      ? entry('Provisional receipt', saleReference(sale.id), true)
      : entry('Receipt', `No. ${sale.receiptNo}`, true),
    entry('Date', formatDateTime(sale.createdAt, context.branch.timeZone)),
    entry('Cashier', sale.staffName),
    ...(sale.memberName ? [entry('Member', sale.memberName)] : []),
    RULE,
    ...(sale.play && sale.kind === 'sale'
      ? playRows(sale.play, context)
      : unlessZero('Table time', sale.tableCharge)),
    ...unlessZero('Member discount', negate(sale.discount)),
    ...sale.lines.map((line) =>
      entry(
        `${line.qty} x ${line.name}`,
        figure(multiplyAmount(line.unitPrice, line.qty), context),
      ),
    ),
    ...unlessZero('Discount', negate(sale.manualDiscount)),
    ...unlessZero('Rounding', sale.rounding),
    ...unlessZero('Adjustment', sale.adjustment),
    ...unlessZero(SALE_KIND_LABELS[sale.kind], sale.unearned),
    RULE,
    entry('TOTAL', `${context.club.currency} ${figure(sale.total, context)}`, true),
    ...sale.payments.flatMap((payment) => paymentRows(payment, context)),
    ...(sale.balanceAfter ? [entry('Account balance', figure(sale.balanceAfter, context))] : []),
    RULE,
    ...paragraph(context.club.receiptFooter),
  ];
};
