import type { AccountTables } from './tables/accounts';
import type { BookTables } from './tables/books';
import type { ClubTables } from './tables/club';
import type { ReportTables } from './tables/reports';

export type Schema = AccountTables & ClubTables & BookTables & ReportTables;
