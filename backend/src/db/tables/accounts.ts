import type { Permission } from '@billiard-club/core';
import type { Generated } from 'kysely';

import type { Status, Time } from './columns';

export interface AccountTables {
  users: {
    id: Generated<string>;
    email: string;
    name: string;
    passwordHash: string;
    resetCodeHash: string | null;
    resetExpiresAt: Time | null;
    createdAt: Time;
  };
  tokens: { hash: string; userId: string; createdAt: Time };
  organisations: {
    id: Generated<string>;
    name: string;
    currency: string;
    country: string | null;
    ownerUserId: string;
    reportPinHash: string | null;
    creditLimit: string | null;
    receiptHeader: Generated<string>;
    receiptFooter: Generated<string>;
    otherMethods: Generated<string[]>;
    createdAt: Time;
  };
  branches: {
    id: Generated<string>;
    orgId: string;
    name: string;
    timeZone: string;
    dayEndsAt: Generated<string>;
    roundTo: Generated<string>;
    archived: Generated<boolean>;
    lastReceiptNo: Generated<number>;
    period: Generated<number>;
    periodOpenedAt: Time | null;
  };
  roles: { id: Generated<string>; orgId: string; name: string; permissions: Permission[] };
  staff: {
    id: Generated<string>;
    orgId: string;
    userId: string | null;
    name: string;
    email: string;
    phone: string | null;
    roleId: string;
    branchIds: string[];
    status: Generated<Status>;
    inviteCodeHash: string | null;
    inviteExpiresAt: Time | null;
    erasedAt: Time | null;
  };
}
