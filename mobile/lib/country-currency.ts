const EURO_COUNTRIES = 'AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK'.split(' ');

// A national currency's code starts with its country's. Listed, since retired codes do too.
const NATIONAL_CURRENCIES = (
  'AED ARS AUD BDT BHD BRL CAD CHF CLP CNY COP CZK DKK EGP GBP GHS HKD HUF IDR ILS INR IQD IRR ' +
  'ISK JOD JPY KES KHR KRW KWD KZT LKR MAD MMK MXN MYR NGN NOK NPR NZD OMR PEN PHP PKR PLN QAR ' +
  'RON RSD RUB SAR SEK SGD THB TRY TWD TZS UAH UGX USD VND ZAR'
).split(' ');

/** A first guess for the owner to confirm; `undefined` where there is none. */
export const currencyOfCountry = (country: string | null): string | undefined => {
  if (!country) return undefined;
  if (EURO_COUNTRIES.includes(country)) return 'EUR';
  return NATIONAL_CURRENCIES.find((code) => code.startsWith(country));
};
