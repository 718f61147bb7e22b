import { createRequire } from 'node:module';

import { saleReceipt, type Receipt, type Sale } from '@billiard-club/core';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';

import { oneAtATime } from './one-at-a-time';
import { receiptBytes } from './receipt-bytes';
import { receiptHtml } from './receipt-html';
import { RecordingPrinter } from './recording-printer';

const npos = createRequire(import.meta.url)('npos');

const at = '2026-07-01T19:00:00.000Z';
const context = {
  club: { name: 'Cue Club', currency: 'INR', receiptHeader: '1 High St', receiptFooter: 'Thanks' },
  branch: { name: 'Main', timeZone: 'Asia/Kolkata' },
};
const sale = {
  id: 'abcd1234-0000-4000-8000-000000000000',
  kind: 'sale',
  receiptNo: 7,
  staffName: 'Zoé',
  memberName: null,
  play: null,
  lines: [{ name: 'Cà phê sữa đá with a very long name indeed', qty: 1, unitPrice: '749.00' }],
  tableCharge: '0.00',
  discount: '0.00',
  manualDiscount: '0.00',
  rounding: '0.00',
  adjustment: '0.00',
  unearned: '0.00',
  total: '749.00',
  payments: [
    { method: 'cash', label: null, amount: '749.00', tendered: '1000.00', ahead: false, at },
  ],
  balanceAfter: null,
  createdAt: at,
} as Sale;

/** The text between the commands that an independent decoder finds. */
const decode = async (receipt: Receipt, columns: 32 | 42 | 48 = 32) => {
  const bytes = Buffer.from(receiptBytes(receipt, columns));
  const { tree } = await npos.parser().parse(bytes);
  const nodes = tree as { ascii: string; fn: string; offset: number; length: number }[];
  const text = nodes
    .filter(({ ascii }) => ascii === 'STX')
    .map(({ offset, length }) => bytes.subarray(offset, offset + length));
  return {
    commands: nodes.map(({ fn }) => fn),
    paper: iconv.decode(Buffer.concat(text), 'cp437').replaceAll('\r', ''),
  };
};

test.each([32, 42, 48] as const)('a sale is legible in %i columns', async (columns) => {
  const { paper } = await decode(saleReceipt(sale, context), columns);
  expect(paper).toMatch(/1 x Cà phê sua dá.* 749\.00\n/);
  expect(paper).toMatch(/TOTAL +INR 749\.00\n/);
  expect(paper).toMatch(/Change +251\.00\n/);
  expect(paper).toContain('00:30');
  expect(paper).not.toContain('?');
  expect(paper.split('\n').filter((line) => line.length > columns)).toEqual([]);
});

test('a name stays text on the printer and on the page', async () => {
  const receipt = saleReceipt({ ...sale, memberName: '\x1bp\x00<b>Al</b>' }, context);
  const { commands, paper } = await decode(receipt);
  expect(commands).not.toContain('p');
  expect(paper).toContain('p <b>Al</b>');
  expect(receiptHtml(receipt, 32)).not.toContain('<b>');
});

test('a provisional receipt has its reference, and a copy says so', async () => {
  const { paper } = await decode(
    saleReceipt({ ...sale, receiptNo: 0 }, { ...context, copy: true }),
  );
  expect(paper).toMatch(/Provisional receipt +ABCD-1234/);
  expect(paper).toContain('COPY');
});

test('a failed print does not hold up the next', async () => {
  const fake = new RecordingPrinter();
  const { print } = oneAtATime(fake);
  const receipt = saleReceipt(sale, context);
  fake.switchedOn = false;
  await expect(print(receipt)).rejects.toThrow('switched off');
  fake.switchedOn = true;
  await print(receipt);
  expect(fake.printed).toEqual([receipt]);
});
