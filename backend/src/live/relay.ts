import pg from 'pg';

import { serverConnection } from '../db/database';
import type { Change } from './change';

const CHANNEL = 'billiard_live';
const GATHER_MS = 40;
const RECONNECT_MS = 1000;

export interface RelayListener {
  onChange(change: Change): void;
  /** The link was down, so changes may have been missed. */
  onGap(): void;
}

/**
 * Carries changes between the processes that share a PostgreSQL server. NOTIFY takes a global lock
 * at commit, so it is sent from here, gathered and after the fact, and never by a sale.
 */
export class Relay {
  readonly #outbox = new Set<string>();
  #client?: pg.Client;
  #flushTimer?: NodeJS.Timeout;
  #retryTimer?: NodeJS.Timeout;
  #closed = false;

  constructor(
    private readonly url: string,
    private readonly listener: RelayListener,
  ) {}

  async connect(afterGap = false): Promise<void> {
    const client = new pg.Client(serverConnection(this.url));
    client.on('error', () => undefined);
    try {
      await client.connect();
      await client.query(`set synchronous_commit = off; listen ${CHANNEL}`);
      const own = await client.query<{ id: number }>('select pg_backend_pid() as id');
      client.on('notification', ({ processId, payload }) => {
        if (payload && processId !== own.rows[0]?.id) this.listener.onChange(JSON.parse(payload));
      });
    } catch {
      void client.end();
      return this.#retry();
    }
    if (this.#closed) return client.end();
    client.once('end', () => this.#retry());
    this.#client = client;
    if (afterGap) this.listener.onGap();
    await this.#flush();
  }

  send(change: Change): void {
    this.#outbox.add(JSON.stringify(change));
    this.#flushTimer ??= setTimeout(() => void this.#flush(), GATHER_MS);
  }

  async close(): Promise<void> {
    this.#closed = true;
    clearTimeout(this.#retryTimer);
    await this.#flush();
    await this.#client?.end();
  }

  #retry(): void {
    this.#client = undefined;
    if (!this.#closed) this.#retryTimer = setTimeout(() => void this.connect(true), RECONNECT_MS);
  }

  async #flush(): Promise<void> {
    clearTimeout(this.#flushTimer);
    this.#flushTimer = undefined;
    if (!this.#client || this.#outbox.size === 0) return;
    const payloads = [...this.#outbox];
    this.#outbox.clear();
    await this.#client
      .query(`select pg_notify('${CHANNEL}', payload) from unnest($1::text[]) payload`, [payloads])
      .catch(() => payloads.forEach((payload) => this.#outbox.add(payload)));
  }
}
