import { expect, test } from 'vitest';

import { freeName, tableNames } from './table-names';

test('several tables count on from the first name', () => {
  expect(tableNames('T9', 3)).toEqual(['T9', 'T10', 'T11']);
  expect(tableNames('S09', 2)).toEqual(['S09', 'S10']);
  expect(tableNames('Pool', 2)).toEqual(['Pool 1', 'Pool 2']);
  expect(tableNames('Match table', 1)).toEqual(['Match table']);
});

test('a suggested name is not in use, in any letter case', () => {
  expect(freeName('T1', [])).toBe('T1');
  expect(freeName('T1', [{ name: 't1' }, { name: 'T2' }])).toBe('T3');
  expect(freeName('Pool', [{ name: 'Pool' }])).toBe('Pool 2');
});
