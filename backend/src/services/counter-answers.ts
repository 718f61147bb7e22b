import { byId, withBill } from '@billiard-club/core';
import type { BilledSession, Sale, Table } from '@billiard-club/core';

import { readPlay, readSale } from '../repositories/counter-reads';
import type { Scope } from '../security/scope';
import type { Booked } from './counter-service';

interface Play {
  session: BilledSession;
  table: Table;
}

// A fresh write is answered from its outcome, to save a read; a replay, from the stored records.

export const answerPlay = async (scope: Scope, { resultId, fresh }: Booked): Promise<Play> => {
  const session = byId(fresh?.outcome.sessions ?? [], resultId);
  const tables = fresh ? [...fresh.outcome.tables, ...fresh.state.tables] : [];
  const table = byId(tables, session?.tableId);
  const play = session && table ? { session, table } : await readPlay(scope, resultId);
  return { table: play.table, session: withBill(play.session, scope.now.toISOString()) };
};

export const answerSale = async (scope: Scope, { resultId, fresh }: Booked): Promise<Sale> =>
  fresh?.outcome.sale ?? readSale(scope, resultId);

/** A payment ahead that was recorded anyway, with no bill left to join, became a sale. */
export const answerPayAhead = (
  scope: Scope,
  booked: Booked,
  sessionId?: string,
): Promise<Play | Sale> => (booked.resultId === sessionId ? answerPlay : answerSale)(scope, booked);
