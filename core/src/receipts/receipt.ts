import type { Amount } from '../money/amount';
import { defaultRoundTo } from '../money/currency';
import type { Branch, Organisation } from '../schemas';

export type ReceiptRow =
  | { kind: 'rule' }
  | { kind: 'centre'; text: string; bold?: boolean }
  | { kind: 'entry'; text: string; value: string; bold?: boolean };

/** What goes on the paper, whatever its width and whatever prints it. */
export type Receipt = readonly ReceiptRow[];

export interface ReceiptContext {
  club: Pick<Organisation, 'name' | 'currency' | 'receiptHeader' | 'receiptFooter'>;
  branch: Pick<Branch, 'name' | 'timeZone'>;
  copy?: boolean;
}

/** A printer obeys control characters: one of them opens the cash drawer. */
export const printableText = (text: string): string =>
  text.replace(/[\p{Cc}\p{Z}\u202a-\u202e\u2066-\u2069]+/gu, ' ').trim();

export const RULE: ReceiptRow = { kind: 'rule' };
export const centre = (text: string, bold = false): ReceiptRow => ({ kind: 'centre', text, bold });
export const entry = (text: string, value = '', bold = false): ReceiptRow => ({
  kind: 'entry',
  text,
  value,
  bold,
});

export const paragraph = (text: string): ReceiptRow[] =>
  text
    .split('\n')
    .filter((line) => line.trim())
    .map((line) => centre(line));

/** Bare figures, since printers lack many currency signs. The total carries the ISO code. */
export const figure = (amount: Amount, { club }: ReceiptContext): string =>
  defaultRoundTo(club.currency) === '1.00' ? amount.replace(/\.00$/, '') : amount;

export const heading = ({ club, branch, copy }: ReceiptContext): ReceiptRow[] => [
  centre(club.name, true),
  centre(branch.name),
  ...paragraph(club.receiptHeader),
  ...(copy ? [centre('*** COPY ***', true)] : []),
  RULE,
];

export const testReceipt = (context: ReceiptContext): Receipt => [
  ...heading(context),
  centre('Test print', true),
  entry('Left edge', 'Right edge'),
  entry('Accents', 'é ñ ü ç £'),
  RULE,
  ...paragraph(context.club.receiptFooter),
];
