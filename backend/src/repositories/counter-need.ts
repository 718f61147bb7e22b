import { commandSessionId } from '@billiard-club/core';
import type { Command } from '@billiard-club/core';

/** The records that counter_load reads for a command. */
export interface CounterNeed {
  clientId: string;
  branchId?: string;
  sessionId?: string;
  saleId?: string;
  tableIds?: string[];
  productIds?: string[];
  memberId?: string | null;
  packageId?: string | null;
  /** Reads `rateId`, or else this table's rate. */
  rateOfTableId?: string;
  rateId?: string | null;
  /** Also reads the bill's own products and member. */
  settles?: true;
  drawer?: true;
  /** Present only for a queued command, which is priced as its author saw. */
  revisions?: Record<string, number>;
  authorId?: string;
}

const particulars = ({ type, body, targetId }: Command): Partial<CounterNeed> => {
  switch (type) {
    case 'start': {
      const { tableId, rateId, packageId, memberId } = body;
      const pricing = { rateOfTableId: tableId, rateId, packageId, memberId };
      return { sessionId: undefined, tableIds: [tableId], ...pricing };
    }
    case 'transfer':
      return { tableIds: [body.toTableId], rateOfTableId: body.toTableId, rateId: body.rateId };
    case 'items':
      return { productIds: [body.productId] };
    case 'customer':
      return { memberId: body.memberId };
    case 'package':
      return { packageId: body.packageId };
    case 'void':
      return { settles: true };
    case 'payAhead':
      return { settles: true, memberId: body.memberId };
    case 'sale': {
      const lines = [...(body.lines ?? []), ...(body.covers?.items ?? [])];
      const productIds = lines.map((line) => line.productId);
      return { settles: true, memberId: body.memberId, productIds };
    }
    case 'refund':
      return { settles: true, saleId: targetId };
    case 'tableState':
      return { tableIds: [targetId] };
    case 'account':
      return { memberId: targetId };
    case 'stock':
      return { productIds: [targetId] };
    case 'cashUp':
      return { drawer: true };
    default:
      return {};
  }
};

export const needOf = (command: Command): CounterNeed => {
  const { body } = command;
  return {
    clientId: body.clientId,
    branchId: 'branchId' in body ? body.branchId : undefined,
    sessionId: commandSessionId(command),
    revisions: body.queued || body.resolution ? (body.revisions ?? {}) : undefined,
    ...particulars(command),
  };
};
