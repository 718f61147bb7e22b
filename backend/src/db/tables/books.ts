import type {
  CashUp,
  DrawerEntry,
  Flag,
  LedgerEntry,
  Payment,
  Sale,
  SaleLine,
  SalePlay,
  Session,
  StockMovement,
} from '@billiard-club/core';
import type { Generated } from 'kysely';

import type { Json, Time } from './columns';

type SessionDetailKey =
  | 'tableName'
  | 'earliestStart'
  | 'timeZone'
  | 'roundTo'
  | 'events'
  | 'activity'
  | 'rates'
  | 'package'
  | 'tier'
  | 'framesPlayed'
  | 'items'
  | 'paidAhead';

export type SessionDetail = Pick<Session, SessionDetailKey>;

interface Entry {
  seq: Generated<number>;
  orgId: string;
  branchId: string;
}

interface InPeriod {
  period: number;
  late: boolean;
}

export interface BookTables {
  sessions: Omit<Session, SessionDetailKey | 'memberName'> & {
    orgId: string;
    detail: Json<SessionDetail>;
  };
  sales: Entry &
    Omit<Sale, 'memberName' | 'staffName' | 'play' | 'lines' | 'payments'> & {
      play: Json<SalePlay> | null;
      lines: Json<SaleLine[]>;
      payments: Json<Payment[]>;
      localHour: number;
    };
  payments: Omit<Entry, 'orgId'> &
    InPeriod &
    Omit<Payment, 'ahead'> & { saleId: string | null; sessionId: string | null };
  stockMovements: Entry & StockMovement;
  ledgerEntries: Entry & LedgerEntry;
  drawerEntries: Entry & InPeriod & DrawerEntry;
  cashUps: Entry & Pick<CashUp, 'id' | 'period' | 'openedAt' | 'at' | 'staffId' | 'note'>;
  logEntries: Omit<Entry, 'branchId'> & {
    id: Generated<string>;
    branchId: string | null;
    staffId: string;
    sentById: string | null;
    action: string;
    targetId: string;
    summary: Generated<string>;
    reason: string | null;
    amount: string | null;
    flags: Generated<Flag[]>;
    at: Time;
    recordedAt: Time;
  };
  commands: Entry & { clientId: string; contentHash: string; resultId: string };
}
