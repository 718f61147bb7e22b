import { fromCents, toCents, totalOf, type Amount } from '../money/amount';
import type { Bill, BillLine } from '../schemas/bill';
import type { BilledSession, Session } from '../schemas/session';
import { formatClock, formatDuration } from '../time/format-time';
import { computeBill } from './compute-bill';

/** The bill if play stopped at `now`. A voided session costs nothing. */
export const billSession = (session: Session, now: string, manualDiscount?: Amount): Bill =>
  session.status === 'voided'
    ? computeBill({ timeZone: session.timeZone, rates: [], events: [], now })
    : computeBill({ ...session, now, manualDiscount });

export const withBill = (session: Session, now: string): BilledSession => ({
  ...session,
  bill: billSession(session, now),
});

/** What is still to pay; negative when some of what was paid ahead goes back. */
export const amountDue = (total: Amount, session?: Pick<Session, 'paidAhead'> | null): Amount =>
  fromCents(toCents(total) - totalOf(session?.paidAhead ?? []));

const BASIS_NAMES = { base: 'Standard', peak: 'Peak', tier: 'Member price', package: 'Package' };
const KIND_NAMES: Partial<Record<BillLine['kind'], string>> = {
  round_up: 'Rounded up',
  minimum: 'Up to the minimum',
  overtime: 'Overtime',
};

/** Such as "Peak, 18:00 to 18:30" and "30 min at 20.00/h". */
export const describeBillLine = (
  line: BillLine,
  options: { timeZone: string; packageName?: string | null; money: (amount: Amount) => string },
): { title: string; detail: string } => {
  const duration = formatDuration(line.seconds);
  if (!line.from || !line.to || !line.perHour) {
    return { title: options.packageName ?? BASIS_NAMES.package, detail: `Covers ${duration}` };
  }
  const name = KIND_NAMES[line.kind] ?? BASIS_NAMES[line.basis];
  const times = [line.from, line.to].map((time) => formatClock(time, options.timeZone));
  const wasPlayed = line.kind === 'play' || line.kind === 'overtime';
  return {
    title: wasPlayed ? `${name}, ${times.join(' to ')}` : name,
    detail: `${duration} at ${options.money(line.perHour)}/h`,
  };
};
