import type { ColumnType } from 'kysely';

/** Read as an ISO string. */
export type Time = ColumnType<string, string | Date, string | Date>;

/** Written as JSON text, because the driver would turn an array into a PostgreSQL one. */
export type Json<Value> = ColumnType<Value, string, string>;

export type Status = 'active' | 'suspended';
