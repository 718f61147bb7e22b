import { expect, test } from 'vitest';

import { readClock, readWholeNumber } from '@/lib/typed-values';

test.each([
  ['1830', '18:30'],
  ['18.30', '18:30'],
  [' 18 : 30 ', '18:30'],
  ['18h30', '18:30'],
  ['930', '09:30'],
  ['9', '09:00'],
  ['6:30 PM', '18:30'],
  ['12am', '00:00'],
  ['12 pm', '12:00'],
  ['24:00', '00:00'],
])('the time %j is %s', (typed, value) => {
  expect(readClock(typed)).toEqual({ value });
});

test.each(['18.5', '1860', '24:01', '25', '13pm', 'six'])('%j is not a time', (typed) => {
  expect(readClock(typed)).toHaveProperty('problem');
});

test('a whole number may have spaces, but no marks that could mean two things', () => {
  expect(readWholeNumber(' 1 200 ')).toEqual({ value: 1200 });
  expect(readWholeNumber('1,200')).toHaveProperty('problem');
  expect(readWholeNumber('1e3')).toHaveProperty('problem');
});
