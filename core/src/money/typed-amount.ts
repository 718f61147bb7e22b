import { fromCents, toCents, type Amount } from './amount';

export type TypedAmount = { amount: Amount } | { problem: string };

const NOT_AN_AMOUNT = { problem: 'Enter an amount, such as 12.50' };
// Western groups of three, or the Indian two-then-three.
const GROUPED = /^[1-9]\d{0,2}(?:[.,]\d{2,3})*[.,]\d{3}$/;
// Arabic, Persian and Devanagari keypads.
const OTHER_ZEROS = [0x660, 0x6f0, 0x966];

const toLatin = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f]/g, (digit) => {
      const code = digit.charCodeAt(0);
      return String(code - (OTHER_ZEROS.find((zero) => code - zero < 10) ?? 0));
    })
    .replace(/\u066b/g, '.')
    .replace(/[\s'’\u066c]|[$£€¥₹₱₫₩]/g, '');

const localDecimalMark = (locale?: string): string =>
  new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.';

/** Where the decimals start, or the text's length when every mark groups thousands. */
const findDecimalMark = (text: string, locale?: string): number => {
  const index = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  if (index < 0) return text.length;
  const mark = text.charAt(index);
  if (!GROUPED.test(text) || (text.includes('.') && text.includes(','))) return index;
  const isOnlyMark = text.indexOf(mark) === index;
  return isOnlyMark && mark === localDecimalMark(locale) ? index : text.length;
};

/** Reads an amount as people type it. Only a form like "1,250" depends on the locale. */
export const parseTypedAmount = (typed: string, locale?: string): TypedAmount => {
  const text = toLatin(typed);
  if (/^[-−]/.test(text)) return { problem: 'The amount cannot be negative' };
  if (text.length > 40 || !/^[\d.,]+$/.test(text) || !/\d/.test(text)) return NOT_AN_AMOUNT;
  const index = findDecimalMark(text, locale);
  const whole = text.slice(0, index);
  const fraction = text.slice(index + 1).replace(/0+$/, '');
  if (/[.,]/.test(whole) && !GROUPED.test(whole)) return NOT_AN_AMOUNT;
  if (index < text.length && whole.includes(text.charAt(index))) return NOT_AN_AMOUNT;
  if (fraction.length > 2) return { problem: 'Use at most two decimal places' };
  const digits = whole.replace(/[.,]/g, '').replace(/^0+/, '');
  if (digits.length > 12) return { problem: 'The limit is 999,999,999,999.99' };
  return { amount: fromCents(toCents(`${digits || '0'}.${fraction}`)) };
};
