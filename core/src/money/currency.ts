import type { Amount } from './amount';

// Currencies whose coins below 1 do not exist or are out of use.
const WHOLE_CURRENCIES = new Set(
  (
    'AFN ALL AMD BIF CLP COP CRC CZK DJF GNF HUF IDR IQD IRR ISK JPY KHR KMF KRW KZT LAK ' +
    'LBP MGA MMK MNT PKR PYG RSD RWF SOS SYP TWD TZS UGX UZS VND VUV XAF XOF XPF YER'
  ).split(' '),
);

export const defaultRoundTo = (currency: string): Amount =>
  WHOLE_CURRENCIES.has(currency) ? '1.00' : '0.01';

const formatters = new Map<string, Intl.NumberFormat>();

/** Decimals are left off only where the currency has none in use and the amount has none. */
export const formatMoney = (amount: Amount, currency: string, locale?: string): string => {
  const places = WHOLE_CURRENCIES.has(currency) && amount.endsWith('.00') ? 0 : 2;
  const key = `${locale}/${currency}/${places}`;
  let formatter = formatters.get(key);
  if (!formatter) {
    formatter = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: places,
      maximumFractionDigits: places,
    });
    formatters.set(key, formatter);
  }
  // Fourteen digits survive a double exactly, and Hermes formats no strings.
  return formatter.format(Number(amount));
};
