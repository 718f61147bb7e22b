export * from './cash-up-receipt';
export {
  printableText,
  testReceipt,
  type Receipt,
  type ReceiptContext,
  type ReceiptRow,
} from './receipt';
export * from './sale-receipt';
