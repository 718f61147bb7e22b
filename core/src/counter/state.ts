import type { Amount } from '../money/amount';
import type { Permission } from '../permissions';
import type {
  Branch,
  CashUp,
  DrawerEntry,
  Flag,
  LedgerEntry,
  MemberBrief,
  Package,
  Payment,
  Product,
  Rate,
  Sale,
  SaleDetail,
  Session,
  StockMovement,
  Table,
  Taking,
  Tier,
} from '../schemas';

/** A device does not know the balance, so only the server checks a credit limit. */
export interface CounterMember extends Omit<MemberBrief, 'phone'> {
  erased?: boolean;
  balance?: Amount;
  creditLimit?: Amount | null;
}

export interface DrawerTotals {
  period: number;
  openedAt: string | null;
  entries: DrawerEntry[];
  takings: Taking[];
}

/** What a command is decided against: all that a device knows, or just what the command names. */
export interface CounterState {
  branch: Branch;
  tables: readonly Table[];
  sessions: readonly Session[];
  rates: readonly Rate[];
  packages: readonly Package[];
  tiers: readonly Tier[];
  products: readonly Product[];
  members: readonly CounterMember[];
  // The rest is known to the server alone.
  lastReceiptNo?: number;
  /** The sale to be refunded. */
  original?: SaleDetail;
  drawer?: DrawerTotals;
  /** Prices above that stand at an earlier revision, which a queued command named. */
  outdatedIds?: readonly string[];
}

export interface Actor {
  staffId: string;
  name: string;
  permissions: readonly Permission[];
}

/** Everything that a command changes. Records are whole, as they now stand. */
export interface Outcome {
  at: string;
  /** The record that the command made or acted on. */
  resultId: string;
  tables: Table[];
  sessions: Session[];
  products: Product[];
  movements: Pick<StockMovement, 'productId' | 'kind' | 'qty' | 'reason'>[];
  /** Money that moved just now. */
  payments: Payment[];
  sale?: Sale;
  member?: CounterMember;
  ledgerEntry?: LedgerEntry;
  drawerEntry?: DrawerEntry;
  cashUp?: CashUp;
  summary: string;
  amount: Amount | null;
  flags: Flag[];
}
