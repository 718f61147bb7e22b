// Kept out of the package's index: the numbering plans would weigh on the app's first load.
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

import { invalidField } from './errors';

/** One spelling (E.164) for a number however it was typed; `country` reads one with no prefix. */
export const normalisePhone = (typed: string, country: string | null): string => {
  const home = country && isSupportedCountry(country) ? country : undefined;
  const text = typed.normalize('NFKC').trim().replace(/^00/, '+');
  const number = parsePhoneNumberFromString(text, home);
  if (number?.isPossible()) return number.number;
  if (home || text.startsWith('+')) {
    throw invalidField('phone', 'That phone number has too few or too many digits');
  }
  throw invalidField('phone', 'Start the phone number with + and its country code');
};
