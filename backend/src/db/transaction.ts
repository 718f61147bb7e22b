import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import type { Compilable, PostgresPool } from 'kysely';
import type pg from 'pg';

import { classifyFault, DatabaseUnavailableError } from './faults';
import type { Schema } from './schema';

export type Db = Kysely<Schema>;

// Bounds the plans that each connection keeps. Statements with long lists rarely come again.
const MAX_PREPARED_STATEMENTS = 600;
const MAX_PREPARED_PARAMETERS = 100;

const statementNames = new Map<string, string>();
const plugins = [new CamelCasePlugin({ maintainNestedObjectKeys: true })];

const statementName = (text: string, parameterCount: number): string | undefined => {
  const fits =
    statementNames.size < MAX_PREPARED_STATEMENTS && parameterCount <= MAX_PREPARED_PARAMETERS;
  if (fits && !statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`);
  return statementNames.get(text);
};

/**
 * One transaction on one connection. Statements are sent without waiting for earlier answers, so
 * `begin` shares a round trip with the first of them, as do queries joined by `Promise.all`.
 */
export class Transaction {
  readonly #client: pg.PoolClient;
  #db?: Db;
  #firstError?: Error;
  #ended = false;

  constructor(client: pg.PoolClient, begin: string) {
    this.#client = client;
    this.query(begin).catch(() => undefined);
  }

  /** Only for this transaction: it refuses queries once that has ended. */
  get db(): Db {
    if (this.#db) return this.#db;
    const connection = { query: this.query.bind(this), release: () => undefined };
    const pool = { connect: async () => connection } as unknown as PostgresPool;
    return (this.#db = new Kysely({ dialect: new PostgresDialect({ pool }), plugins }));
  }

  /** Runs one statement, prepared once per connection. Rows keep the database's column names. */
  query<Row extends pg.QueryResultRow>(
    text: string,
    values: readonly unknown[] = [],
  ): Promise<pg.QueryResult<Row>> {
    // Recovering through a savepoint makes earlier errors history.
    if (text.startsWith('rollback to')) this.#firstError = undefined;
    return this.#send({
      text,
      values: values as unknown[],
      name: statementName(text, values.length),
    });
  }

  /** Runs SQL that is not worth preparing, or (without values) several statements. */
  script<Row extends pg.QueryResultRow>(
    text: string,
    values?: unknown[],
  ): Promise<pg.QueryResult<Row>> {
    return this.#send({ text, values });
  }

  /** Sends a write whose answer is not needed. If it fails, so does the transaction. */
  defer(query: Compilable): void {
    const { sql, parameters } = query.compile();
    this.query(sql, parameters).catch(() => undefined);
  }

  async commit(): Promise<void> {
    const committing = this.query('commit');
    this.#ended = true;
    // After a failed statement PostgreSQL answers a commit by rolling back, without an error.
    if ((await committing).command !== 'COMMIT') throw this.#firstError;
  }

  /** Returns whether the connection is fit to be used again. */
  async rollBack(): Promise<boolean> {
    this.#ended = true;
    return this.#client.query('rollback').then(
      () => true,
      () => false,
    );
  }

  async #send<Row extends pg.QueryResultRow>(query: pg.QueryConfig): Promise<pg.QueryResult<Row>> {
    if (this.#ended) throw new Error('The transaction has ended');
    // Statements issued in the same turn leave in one packet.
    const { stream } = this.#client.connection;
    stream.cork();
    process.nextTick(() => stream.uncork());
    try {
      return await this.#client.query<Row>(query);
    } catch (error) {
      // Later statements fail only because the first did, so they report its cause.
      throw (this.#firstError ??= classifyFault(error));
    }
  }
}

export const runTransaction = async <Result>(
  pool: pg.Pool,
  work: (transaction: Transaction) => Promise<Result>,
  begin = 'begin',
): Promise<Result> => {
  const client = await pool.connect().catch((cause: unknown) => {
    throw new DatabaseUnavailableError(cause);
  });
  const transaction = new Transaction(client, begin);
  try {
    const result = await work(transaction);
    await transaction.commit();
    client.release();
    return result;
  } catch (error) {
    client.release(!(await transaction.rollBack()));
    throw error;
  }
};
