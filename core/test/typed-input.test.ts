import { expect, it } from 'vitest';

import { businessDate, parseTypedAmount, splitEvenly } from '../src';
import { normalisePhone } from '../src/phone';

it.each([
  ['58,99', 'en-GB', '58.99'],
  ['1.250,50', 'en-GB', '1250.50'],
  [' 1,250.50 ', 'de-DE', '1250.50'],
  ['1,250', 'en-GB', '1250.00'],
  ['1,250', 'de-DE', '1.25'],
])('reads %s in %s as %s', (typed, locale, amount) => {
  expect(parseTypedAmount(typed, locale)).toEqual({ amount });
});

it.each(['-5', '1,2,3', '1.234', 'ten', ''])('refuses "%s" as an amount', (typed) => {
  expect(parseTypedAmount(typed, 'en-GB')).toHaveProperty('problem');
});

it('reads each spelling of a phone number as one', () => {
  expect(normalisePhone('07700 900123', 'GB')).toBe('+447700900123');
  expect(normalisePhone('+44 7700-900123', 'GB')).toBe('+447700900123');
});

it('splits to the cent', () => {
  expect(splitEvenly('10.00', 3)).toEqual(['3.34', '3.33', '3.33']);
});

it('keeps the small hours in the same business day', () => {
  const branch = { timeZone: 'America/Chicago', dayEndsAt: '05:00' };
  expect(businessDate('2027-01-07T01:00:00Z', branch)).toBe('2027-01-06');
  expect(businessDate('2027-01-07T07:30:00Z', branch)).toBe('2027-01-06');
});
