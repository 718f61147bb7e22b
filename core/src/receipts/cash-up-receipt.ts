import { paymentLabel } from '../counter/payment-rules';
import type { Amount } from '../money/amount';
import type { CashUp } from '../schemas';
import { formatDateTime } from '../time/format-time';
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

export const cashUpReceipt = (cashUp: CashUp, context: ReceiptContext): Receipt => {
  const { timeZone } = context.branch;
  const row = (label: string, amount: Amount, bold = false): ReceiptRow =>
    entry(label, figure(amount, context), bold);
  return [
    ...heading(context),
    entry('Cash-up', `No. ${cashUp.period}`, true),
    ...(cashUp.openedAt ? [entry('From', formatDateTime(cashUp.openedAt, timeZone))] : []),
    entry('To', formatDateTime(cashUp.at, timeZone)),
    entry('Counted by', cashUp.staffName),
    RULE,
    centre(`Takings in ${context.club.currency}`, true),
    ...cashUp.takings.map((taking) => row(paymentLabel(taking), taking.amount)),
    RULE,
    row('Float', cashUp.float),
    row('Paid in', cashUp.paidIn),
    row('Paid out', cashUp.paidOut),
    row('Expected cash', cashUp.expected),
    row('Counted', cashUp.counted),
    row('Difference', cashUp.difference, true),
    ...(cashUp.late.length > 0 ? [RULE, centre('Arrived after the count', true)] : []),
    ...cashUp.late.map((taking) => row(paymentLabel(taking), taking.amount)),
    RULE,
    ...paragraph(cashUp.note ?? ''),
  ];
};
