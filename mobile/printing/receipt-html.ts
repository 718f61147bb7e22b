import { printableText, type Receipt, type ReceiptRow } from '@billiard-club/core';

import type { Columns } from '@/printing/printer';

const escape = (text: string): string =>
  printableText(text).replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);

const rowHtml = (row: ReceiptRow): string => {
  if (row.kind === 'rule') return '<hr>';
  const value = row.kind === 'entry' ? `<span class="value">${escape(row.value)}</span>` : '';
  return `<p class="${row.kind}${row.bold ? ' bold' : ''}"><span>${escape(row.text)}</span>${value}</p>`;
};

/** A print head covers 48 mm of a 58 mm roll, and 72 mm of an 80 mm one. */
export const receiptHtml = (receipt: Receipt, columns: Columns): string => `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><title>Receipt</title><style>
@page { margin: 0 }
body { width: ${columns === 32 ? 48 : 72}mm; margin: 3mm auto; font: ${columns === 32 ? 8.5 : 10}pt/1.35 sans-serif; color: #000 }
p { margin: 0; overflow-wrap: anywhere; break-inside: avoid }
hr { border: 0; border-top: 1px dashed #000; margin: 1.5mm 0 }
.centre { text-align: center }
.entry { display: flex; justify-content: space-between; gap: 2mm }
.value { flex: none; max-width: 75%; text-align: right }
.bold { font-weight: 700 }
</style></head><body>${receipt.map(rowHtml).join('')}</body></html>`;
