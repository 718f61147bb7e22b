import type { BillPackage, BillRate } from './bill-input';

export const billedMinutesOnRate = (playedSeconds: number, rate: BillRate): number => {
  const stepSeconds = rate.billingStepMin * 60;
  const wholeSteps = Math.floor(playedSeconds / stepSeconds);
  const graceSeconds = wholeSteps === 0 ? 0 : (rate.graceMin ?? 0) * 60;
  const steps = wholeSteps + (playedSeconds % stepSeconds > graceSeconds ? 1 : 0);
  return Math.max(steps * rate.billingStepMin, rate.minimumMin);
};

/** Each set of frames begun is charged; the first is charged before a frame is counted. */
export const packageSetsBegun = (offer: BillPackage, framesPlayed: number): number =>
  offer.kind === 'frames' ? Math.max(1, Math.ceil(framesPlayed / (offer.frames ?? 1))) : 1;

export const overtimeMinutes = (secondsOver: number, rate: BillRate): number =>
  secondsOver > (rate.graceMin ?? 0) * 60 ? Math.ceil(secondsOver / 60) : 0;
