import type { Locales } from '@billiard-club/core';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
// Two-letter codes that have a name but are not countries.
const NOT_COUNTRIES = ['EU', 'EZ', 'QO', 'UN', 'XA', 'XB', 'ZZ'];

// The runtime lists these zones by names that their cities have given up.
const CURRENT_ZONE_NAMES: Record<string, string> = {
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Europe/Kiev': 'Europe/Kyiv',
};

const withNames = (codes: string[], type: 'currency' | 'region'): Locales['countries'] => {
  const names = new Intl.DisplayNames('en-GB', { type, fallback: 'none' });
  return codes
    .map((code) => ({ code, name: names.of(code) ?? '' }))
    .filter(({ name }) => name)
    .sort((first, second) => first.name.localeCompare(second.name));
};

const isCurrentCountry = (code: string): boolean =>
  !NOT_COUNTRIES.includes(code) && new Intl.Locale(`und-${code}`).region === code;

let locales: Locales | undefined;

/** Phones lack `Intl.supportedValuesOf`, so the server supplies the lists. */
export const listLocales = (): Locales =>
  (locales ??= {
    timeZones: [...Intl.supportedValuesOf('timeZone'), 'UTC']
      .map((zone) => CURRENT_ZONE_NAMES[zone] ?? zone)
      .sort(),
    currencies: withNames(Intl.supportedValuesOf('currency'), 'currency'),
    countries: withNames(
      LETTERS.flatMap((first) => LETTERS.map((second) => first + second)).filter(isCurrentCountry),
      'region',
    ),
  });
