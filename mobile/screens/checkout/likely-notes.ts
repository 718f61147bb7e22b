import { fromCents, toCents, type Amount } from '@billiard-club/core';

const NOTE_COUNT = 3;

/** The next round sums above what is due. They scale with it, so they suit any currency. */
export const likelyNotes = (due: Amount): Amount[] => {
  const cents = toCents(due);
  const scale = 10n ** BigInt(Math.max(2, cents.toString().length - 2));
  const sums = [5n, 10n, 20n, 50n, 100n, 200n, 500n]
    .map((multiple) => multiple * scale)
    .map((note) => ((cents + note - 1n) / note) * note)
    .filter((sum) => sum > cents);
  return [...new Set(sums)]
    .sort((a, b) => Number(a - b))
    .slice(0, NOTE_COUNT)
    .map(fromCents);
};
