import type {
  Package,
  PeakRule,
  ProductCategory,
  TableKind,
  TableState,
} from '@billiard-club/core';
import type { Generated } from 'kysely';

import type { Json, Status, Time } from './columns';

interface Revised {
  id: Generated<string>;
  name: string;
  revision: Generated<number>;
}

export interface ClubTables {
  rates: Revised & {
    branchId: string;
    perHour: string;
    billingStepMin: number;
    minimumMin: number;
    graceMin: Generated<number>;
    peakRules: Json<PeakRule[]>;
    deleted: Generated<boolean>;
  };
  packages: Revised & {
    branchId: string;
    kind: Package['kind'];
    minutes: number;
    price: string;
    frames: number | null;
    deleted: Generated<boolean>;
  };
  tiers: Revised & {
    orgId: string;
    discountPct: string;
    rateOverrides: Json<Record<string, string>>;
    rights: Generated<string>;
    active: Generated<boolean>;
    deleted: Generated<boolean>;
  };
  products: Revised & {
    branchId: string;
    category: ProductCategory;
    price: string;
    stock: Generated<number>;
    held: Generated<number>;
    soldCount: Generated<number>;
    trackStock: boolean;
    lowStockAt: Generated<number>;
    archived: Generated<boolean>;
  };
  tables: {
    id: Generated<string>;
    branchId: string;
    name: string;
    kind: TableKind;
    rateId: string;
    state: Generated<TableState>;
    archived: Generated<boolean>;
    sortOrder: Generated<number>;
    version: Generated<number>;
    note: string | null;
    reservedFor: Time | null;
    lastStopAt: Time | null;
  };
  members: {
    id: Generated<string>;
    orgId: string;
    name: string;
    searchKey: string;
    phone: string;
    email: string | null;
    photoPath: string | null;
    tierId: string | null;
    notes: Generated<string>;
    status: Generated<Status>;
    balance: Generated<string>;
    creditLimit: string | null;
    joinedAt: Time;
    lastActiveAt: Time;
    erasedAt: Time | null;
  };
}
