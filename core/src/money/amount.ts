/** A decimal string with two places, such as "12.50". */
export type Amount = string;

export const ZERO: Amount = '0.00';

/** Whole hundredths as a bigint, because price times seconds passes 2^53 in dong or rupiah. */
export const toCents = (amount: Amount): bigint => {
  const [whole = '0', fraction = ''] = amount.split('.');
  return BigInt(whole + fraction.padEnd(2, '0'));
};

export const absolute = (cents: bigint): bigint => (cents < 0n ? -cents : cents);
export const smaller = (a: bigint, b: bigint): bigint => (a < b ? a : b);
export const sumCents = (values: readonly bigint[]): bigint => values.reduce((a, b) => a + b, 0n);

export const fromCents = (cents: bigint): Amount => {
  const digits = absolute(cents).toString().padStart(3, '0');
  return `${cents < 0n ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
};

/** For a numerator of zero or more. */
export const divideHalfUp = (numerator: bigint, denominator: bigint): bigint =>
  (numerator * 2n + denominator) / (denominator * 2n);

export const totalOf = (records: readonly { amount: Amount }[]): bigint =>
  sumCents(records.map((record) => toCents(record.amount)));

export const addAmounts = (...amounts: Amount[]): Amount =>
  fromCents(sumCents(amounts.map(toCents)));

export const subtractAmount = (from: Amount, amount: Amount): Amount =>
  fromCents(toCents(from) - toCents(amount));

export const negate = (amount: Amount): Amount => fromCents(-toCents(amount));

export const multiplyAmount = (amount: Amount, times: number): Amount =>
  fromCents(toCents(amount) * BigInt(times));
