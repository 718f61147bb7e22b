import { AppError } from '../errors';
import { fromCents, smaller, sumCents, toCents, totalOf, type Amount } from '../money/amount';
import type { Payment, PaymentInput, PaymentMethod, Taking } from '../schemas';
import { moveBalance } from './member-rules';
import type { Work } from './work';

const METHOD_LABELS: Record<PaymentMethod, string> = {
  cash: 'Cash',
  card: 'Card',
  account: 'Member account',
  other: 'Other',
};

export const paymentLabel = ({ method, label }: Pick<PaymentInput, 'method' | 'label'>): string =>
  label ?? METHOD_LABELS[method];

export const badPayment = (message: string): AppError => new AppError('bad_payment', message);

/** Change is not takings: it is only the cash handed over less the amount paid. */
export const changeDue = (payments: readonly PaymentInput[]): Amount =>
  fromCents(
    sumCents(
      payments.map(({ amount, tendered }) => (tendered ? toCents(tendered) - toCents(amount) : 0n)),
    ),
  );

/** Net amounts by method, with each named "other" kept apart. */
export const byMethod = (payments: readonly PaymentInput[]): Taking[] => {
  const totals = new Map<string, Taking>();
  for (const { method, label: named, amount } of payments) {
    const label = (method === 'other' && named) || null;
    const key = `${method} ${label}`;
    const sum = toCents(totals.get(key)?.amount ?? '0') + toCents(amount);
    totals.set(key, { method, label, amount: fromCents(sum) });
  }
  return [...totals.values()];
};

/** Negative payments that return `cents` by the methods that brought it in, the latest first. */
export const planHandBack = (received: readonly PaymentInput[], cents: bigint): Taking[] => {
  let owed = cents;
  return byMethod(received)
    .reverse()
    .flatMap((taking) => {
      const share = smaller(owed, toCents(taking.amount));
      if (share <= 0n) return [];
      owed -= share;
      return [{ ...taking, amount: fromCents(-share) }];
    });
};

export const assertWithinReceived = (
  received: readonly PaymentInput[],
  payments: readonly PaymentInput[],
): void => {
  const over = byMethod([...received, ...payments]).find(({ amount }) => toCents(amount) < 0n);
  if (over) throw badPayment(`More would go back by ${paymentLabel(over)} than came in by it`);
};

export const assertAllPositive = (payments: readonly PaymentInput[]): void => {
  if (payments.some(({ amount }) => toCents(amount) <= 0n)) {
    throw badPayment('Each payment must be more than zero');
  }
};

interface Payer {
  memberId: string | null;
  saleId: string | null;
  sessionId: string | null;
}

/** Puts money in or out of the drawer, and on or off the member's account. */
export const takePayments = (
  work: Work,
  inputs: readonly PaymentInput[],
  payer: Payer,
): Payment[] => {
  const payments = inputs
    .filter(({ amount }) => toCents(amount) !== 0n)
    .map(({ method, label, amount, tendered }): Payment => {
      const handedOver = (method === 'cash' && toCents(amount) > 0n && tendered) || null;
      if (handedOver && toCents(handedOver) < toCents(amount)) {
        throw badPayment(`Too little cash: ${handedOver} handed over for ${amount}`);
      }
      return {
        method,
        label: (method === 'other' && label) || null,
        amount,
        tendered: handedOver,
        ahead: payer.saleId === null,
        at: work.outcome.at,
      };
    });
  const charged = totalOf(payments.filter(({ method }) => method === 'account'));
  if (charged !== 0n) {
    const { memberId } = payer;
    if (!memberId) throw badPayment('Choose a member to pay from an account');
    const kind = charged > 0n ? 'charge' : 'refund';
    moveBalance(work, { ...payer, memberId, kind, amount: fromCents(-charged) });
  }
  work.outcome.payments = payments;
  work.outcome.amount = fromCents(totalOf(payments));
  return payments;
};
