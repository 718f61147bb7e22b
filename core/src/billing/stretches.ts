import { toSecond } from '../time/wall-clock';
import type { BillEvent, BillInput, BillRate } from './bill-input';

/** Unbroken time on one rate, in epoch seconds, `to` not included. */
export interface Stretch {
  from: number;
  to: number;
  rate: BillRate;
}

export const findRate = (rates: readonly BillRate[], event: BillEvent): BillRate => {
  const rate = rates.find(
    ({ id, revision }) => id === event.rateId && (event.rateRevision ?? revision) === revision,
  );
  if (!rate) throw new Error(`The bill names a rate that it does not hold: ${event.rateId}`);
  return rate;
};

export const playedStretches = ({ events, rates, now }: BillInput): Stretch[] => {
  const stretches: Stretch[] = [];
  let rate: BillRate | undefined;
  let isPlaying = false;
  events.forEach((event, index) => {
    if (event.rateId !== undefined) rate = findRate(rates, event);
    if (event.type !== 'transfer') isPlaying = event.type === 'start' || event.type === 'resume';
    const from = toSecond(event.at);
    const to = toSecond(events[index + 1]?.at ?? now);
    if (isPlaying && rate && to > from) stretches.push({ from, to, rate });
  });
  return stretches;
};

export const lengthOf = (stretches: readonly Stretch[]): number =>
  stretches.reduce((seconds, { from, to }) => seconds + to - from, 0);

/** With the stretches laid end to end, the part from second `start` up to second `end`. */
export const sliceStretches = (
  stretches: readonly Stretch[],
  start: number,
  end: number,
): Stretch[] => {
  let position = 0;
  return stretches.flatMap(({ from, to, rate }) => {
    const origin = from - position;
    position += to - from;
    const part = { from: Math.max(from, origin + start), to: Math.min(to, origin + end), rate };
    return part.to > part.from ? [part] : [];
  });
};
