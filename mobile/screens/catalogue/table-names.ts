import { searchKey } from '@billiard-club/core';

const NUMBERED = /^(.*?)(\d{1,6})$/;

/** "T1" and 3 give T1, T2 and T3; "Pool" and 2 give Pool 1 and Pool 2. */
export const tableNames = (first: string, count: number): string[] => {
  if (count === 1) return [first];
  const [, prefix = `${first} `, digits = '1'] = NUMBERED.exec(first) ?? [];
  return Array.from(
    { length: count },
    (_, index) => prefix + String(Number(digits) + index).padStart(digits.length, '0'),
  );
};

export const isTaken = (name: string, records: readonly { name: string }[]): boolean =>
  records.some((record) => searchKey(record.name) === searchKey(name));

/** The first name from `first` onwards that no record has. */
export const freeName = (first: string, records: readonly { name: string }[]): string =>
  [first, ...tableNames(first, records.length + 2).slice(1)].find(
    (name) => !isTaken(name, records),
  ) ?? first;
