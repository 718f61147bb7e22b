import fc from 'fast-check';
import { expect, it } from 'vitest';

import { computeBill, fromCents, toCents, totalOf } from '../src';

const RUN = { seed: 20270106, numRuns: 300 };
const price = fc.bigInt(0n, 50_000_000n).map(fromCents);
const clock = fc.nat(23).map((hour) => `${String(hour).padStart(2, '0')}:30`);
const window = fc.record({
  days: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  from: clock,
  to: clock,
  perHour: price,
});
const rate = fc
  .record({
    perHour: price,
    billingStepMin: fc.integer({ min: 1, max: 60 }),
    minimumMin: fc.nat(90),
    graceMin: fc.nat(59),
    peakRules: fc.array(window, { maxLength: 1 }),
  })
  .map((made) => ({ ...made, id: 'pool', graceMin: made.graceMin % made.billingStepMin }));
const seconds = fc.nat(12 * 3600);

// The night on which London's clocks go forward.
const at = (second: number) =>
  new Date(Date.parse('2027-03-27T18:00Z') + second * 1000).toISOString();
const bill = (pool, now: number, more = []) =>
  computeBill({
    timeZone: 'Europe/London',
    rates: [pool],
    events: [{ type: 'start', at: at(0), rateId: 'pool' }, ...more],
    now: at(now),
  });

it('has lines that add up to the charge and to the billed time', () => {
  const property = fc.property(rate, seconds, (pool, played) => {
    const { lines, tableCharge, billedMinutes } = bill(pool, played);
    expect(fromCents(totalOf(lines))).toBe(tableCharge);
    expect(lines.reduce((sum, line) => sum + line.seconds, 0)).toBe(billedMinutes * 60);
  });
  fc.assert(property, RUN);
});

it('never lets a running charge fall while play goes on', () => {
  const property = fc.property(rate, seconds, fc.nat(4000), (pool, played, more) => {
    const later = toCents(bill(pool, played + more).total);
    expect(later).toBeGreaterThanOrEqual(toCents(bill(pool, played).total));
  });
  fc.assert(property, RUN);
});

it('charges the same with a pause on a flat rate', () => {
  const property = fc.property(rate, seconds, seconds, seconds, (pool, first, gap, second) => {
    const flat = { ...pool, peakRules: [] };
    const pause = [
      { type: 'pause', at: at(first) },
      { type: 'resume', at: at(first + gap) },
    ];
    expect(bill(flat, first + gap + second, pause).total).toBe(bill(flat, first + second).total);
  });
  fc.assert(property, RUN);
});
