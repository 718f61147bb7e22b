import { divideHalfUp, fromCents, toCents, type Amount } from '../money/amount';
import type { Bill, BillLine } from '../schemas/bill';
import { toIso, toSecond } from '../time/wall-clock';
import type { BillInput } from './bill-input';
import { billedMinutesOnRate, overtimeMinutes, packageSetsBegun } from './billed-time';
import { peakAt } from './peak-windows';
import { findRate, lengthOf, playedStretches, sliceStretches, type Stretch } from './stretches';

export type TableTime = Pick<
  Bill,
  'playedSeconds' | 'billedMinutes' | 'forgivenSeconds' | 'packageSets' | 'packageSeconds' | 'lines'
>;

interface PricedSpan extends Pick<BillLine, 'kind' | 'basis'> {
  from: number;
  to: number;
  perHour: Amount;
}

const NO_PACKAGE = { packageSets: 0, packageSeconds: 0 };

/** Cuts stretches wherever the hourly price changes. */
const priceStretches = (
  stretches: readonly Stretch[],
  kind: BillLine['kind'],
  { tier, timeZone }: BillInput,
): PricedSpan[] => {
  const spans: PricedSpan[] = [];
  for (const { from: start, to: end, rate } of stretches) {
    const override = tier?.rateOverrides?.[rate.id];
    const windows = override === undefined && kind !== 'overtime' ? rate.peakRules : [];
    let open: PricedSpan | undefined;
    for (let from = start; from < end; from = open.to) {
      const { window, until } = peakAt(windows, timeZone, from);
      const perHour = override ?? window?.perHour ?? rate.perHour;
      const basis = override !== undefined ? 'tier' : window ? 'peak' : 'base';
      if (open?.basis !== basis || open.perHour !== perHour) {
        open = { kind, basis, perHour, from, to: from };
        spans.push(open);
      }
      open.to = Math.min(end, until);
    }
  }
  return spans;
};

/** Rounds the running sum, not each line, so that the lines add up to a charge rounded once. */
const toLines = (spans: readonly PricedSpan[]): BillLine[] => {
  let exact = 0n;
  let charged = 0n;
  return spans.map(({ kind, basis, from, to, perHour }) => {
    exact += toCents(perHour) * BigInt(to - from);
    const cents = divideHalfUp(exact, 3600n) - charged;
    charged += cents;
    const times = { from: toIso(from * 1000), to: toIso(to * 1000), seconds: to - from };
    return { kind, basis, ...times, perHour, amount: fromCents(cents) };
  });
};

export const priceTableTime = (input: BillInput): TableTime => {
  const start = input.events[0];
  if (!start) {
    return { playedSeconds: 0, billedMinutes: 0, forgivenSeconds: 0, ...NO_PACKAGE, lines: [] };
  }
  const firstRate = findRate(input.rates, start);
  const played = playedStretches(input);
  const playedSeconds = lengthOf(played);
  const offer = input.package;
  const packageSets = offer ? packageSetsBegun(offer, input.framesPlayed ?? 0) : 0;
  const packageSeconds = offer ? packageSets * offer.minutes * 60 : 0;
  const billedMinutes = offer
    ? packageSeconds / 60 + overtimeMinutes(playedSeconds - packageSeconds, firstRate)
    : billedMinutesOnRate(playedSeconds, firstRate);
  const billedSeconds = billedMinutes * 60;

  // Unplayed time runs on from the last played second, so a charge never falls as a peak ends.
  const last = played.at(-1) ?? { to: toSecond(start.at), rate: firstRate };
  const unplayed = { from: last.to, to: last.to + billedSeconds - playedSeconds, rate: last.rate };
  const isMinimum = billedMinutes === firstRate.minimumMin;
  const spans = offer
    ? priceStretches(
        sliceStretches(
          [...played.slice(0, -1), { ...unplayed, from: played.at(-1)?.from ?? last.to }],
          packageSeconds,
          billedSeconds,
        ),
        'overtime',
        input,
      )
    : [
        ...priceStretches(sliceStretches(played, 0, billedSeconds), 'play', input),
        ...priceStretches([unplayed], isMinimum ? 'minimum' : 'round_up', input),
      ];

  const lines = toLines(spans);
  if (offer) {
    const amount = fromCents(toCents(offer.price) * BigInt(packageSets));
    const untimed = { from: null, to: null, perHour: null };
    lines.unshift({
      kind: 'package',
      basis: 'package',
      ...untimed,
      seconds: packageSeconds,
      amount,
    });
  }
  const forgivenSeconds = Math.max(0, playedSeconds - billedSeconds);
  return { playedSeconds, billedMinutes, forgivenSeconds, packageSets, packageSeconds, lines };
};
