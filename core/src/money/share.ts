import { divideHalfUp, fromCents, sumCents, toCents, type Amount } from './amount';

/**
 * Shares `cents` in proportion to `weights`, adding up exactly. Shares are whole `unit`s when the
 * amount itself is. With no weight at all, the first share takes everything.
 */
export const shareOut = (cents: bigint, weights: readonly bigint[], unit = 1n): bigint[] => {
  if (cents < 0n) return shareOut(-cents, weights, unit).map((share) => -share);
  const whole = sumCents(weights);
  if (whole === 0n) return weights.map((_, index) => (index === 0 ? cents : 0n));
  const step = cents % unit === 0n ? unit : 1n;
  let weightSoFar = 0n;
  let given = 0n;
  return weights.map((weight) => {
    weightSoFar += weight;
    const share = divideHalfUp((cents / step) * weightSoFar, whole) * step - given;
    given += share;
    return share;
  });
};

/** Even parts in coins that the branch uses, the larger ones first. */
export const splitEvenly = (amount: Amount, parts: number, roundTo: Amount = '0.01'): Amount[] =>
  shareOut(toCents(amount), Array<bigint>(parts).fill(1n), toCents(roundTo))
    .sort((a, b) => Number(b - a))
    .map(fromCents);
