import { printableText, type Receipt } from '@billiard-club/core';
import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';

import type { Columns } from '@/printing/printer';

const IN_CODE_PAGE = /[ -~ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ£¥áíóúñÑ¿¡ß]/;
const STAND_INS: Record<string, string> = {
  đ: 'd',
  Đ: 'D',
  ł: 'l',
  Ł: 'L',
  ø: 'o',
  Ø: 'O',
  ı: 'i',
  '€': 'EUR',
  '₹': 'INR',
  '₱': 'PHP',
  '₫': 'VND',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
  '−': '-',
  '×': 'x',
  '·': '-',
};

/** Code page 437 is the one that every maker numbers alike. Accents that it lacks are left off. */
const fold = (text: string): string =>
  [...printableText(text).normalize('NFC')]
    .map((character) =>
      IN_CODE_PAGE.test(character)
        ? character
        : (STAND_INS[character] ?? character.normalize('NFD').replace(/\p{M}/gu, '')),
    )
    .join('');

export const receiptBytes = (receipt: Receipt, columns: Columns): Uint8Array => {
  const encoder = new ReceiptPrinterEncoder({ language: 'esc-pos', columns, feedBeforeCut: 4 });
  encoder.initialize().codepage('cp437');
  for (const row of receipt) {
    if (row.kind === 'rule') {
      encoder.line('-'.repeat(columns));
      continue;
    }
    encoder.bold(row.bold === true);
    if (row.kind === 'centre') {
      encoder.table([{ width: columns, align: 'center' }], [[fold(row.text)]]);
    } else {
      const value = fold(row.value);
      const width = Math.min(Math.max(value.length, 1), columns - 11);
      encoder.table(
        [
          { width: columns - width - 1, marginRight: 1 },
          { width, align: 'right' },
        ],
        [[fold(row.text), value]],
      );
    }
    encoder.bold(false);
  }
  return encoder.cut().encode();
};
