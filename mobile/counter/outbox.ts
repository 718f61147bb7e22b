import { AppError, commandPath, type ErrorCode } from '@billiard-club/core';

import {
  deleteEntry,
  idOf,
  isQueued,
  loadEntries,
  saveEntry,
  withBody,
  withDependants,
  type Entry,
} from '@/counter/entries';
import type { CounterPorts } from '@/counter/ports';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;
const MAX_SERVER_FAULTS = 4;
const SAYS_NOTHING_OF_THE_COMMAND: readonly ErrorCode[] = [
  'unreachable',
  'unavailable',
  'too_many_tries',
  'signed_out',
  'suspended',
];

interface OutboxEvents {
  onChange(): void;
  onAccepted(entry: Entry, answer: unknown): Promise<void>;
  /** Everything that could be sent has been answered. */
  onDrained(): void;
}

interface Waiter {
  resolve(answer: unknown): void;
  reject(error: AppError): void;
}

/** Stores commands, and sends them in order, one at a time, until each has an answer. */
export class Outbox {
  entries: Entry[] = [];
  /** Rises with each send, so that a read can tell whether it overlapped one. */
  sendCount = 0;
  readonly #waiters = new Map<string, Waiter>();
  #sending: Promise<void> | null = null;
  #timer?: ReturnType<typeof setTimeout>;
  #retryMs = FIRST_RETRY_MS;
  #serverFaults = 0;

  constructor(
    private readonly ports: CounterPorts,
    private readonly events: OutboxEvents,
  ) {}

  /** Commands of a branch that this person cannot work in wait for someone who can. */
  get visible(): Entry[] {
    const branchIds = this.ports.actor()?.branchIds ?? [];
    return this.entries.filter(({ branchId }) => branchIds.includes(branchId));
  }

  get pending(): Entry[] {
    return this.visible.filter(({ refusal }) => !refusal);
  }

  async load(): Promise<void> {
    this.entries = await loadEntries(this.ports.storage, this.ports.place);
  }

  async add(fresh: Entry, waiter?: Waiter): Promise<void> {
    await saveEntry(this.ports.storage, fresh);
    this.entries = [...this.entries, fresh];
    if (waiter) this.#waiters.set(idOf(fresh), waiter);
    if (this.ports.isOffline() || this.pending.some(isQueued)) this.stopWaiting();
    this.events.onChange();
    void this.send();
  }

  /** From here on the pending commands count as done in the hall. Loading marks them likewise. */
  stopWaiting(): void {
    this.entries = this.entries.map((entry) => withBody(entry, { queued: true }));
    for (const waiter of this.#waiters.values()) waiter.resolve(null);
    this.#waiters.clear();
    this.events.onChange();
  }

  async update(changed: readonly Entry[]): Promise<void> {
    // Last first: if the app closes half-way, the cause is still as it was.
    for (const entry of [...changed].reverse()) await saveEntry(this.ports.storage, entry);
    this.entries = this.entries.map(
      (entry) => changed.find((other) => idOf(other) === idOf(entry)) ?? entry,
    );
    this.events.onChange();
  }

  async remove(gone: readonly Entry[]): Promise<void> {
    const ids = gone.map(idOf);
    this.entries = this.entries.filter((entry) => !ids.includes(idOf(entry)));
    this.events.onChange();
    await Promise.all(gone.map((entry) => deleteEntry(this.ports.storage, entry)));
  }

  /** Resolves when the queue is empty, or has to wait. */
  send(): Promise<void> {
    clearTimeout(this.#timer);
    if (this.pending.length === 0) return this.#sending ?? Promise.resolve();
    return (this.#sending ??= this.#drain());
  }

  async #drain(): Promise<void> {
    try {
      for (let next = this.pending[0]; next; next = this.pending[0]) await this.#sendOne(next);
      this.#retryMs = FIRST_RETRY_MS;
      this.events.onDrained();
    } catch {
      this.stopWaiting();
      this.#timer = setTimeout(() => void this.send(), this.#retryMs);
      this.#retryMs = Math.min(this.#retryMs * 2, LONGEST_RETRY_MS);
    } finally {
      this.#sending = null;
    }
  }

  /** Throws when the entry has to be sent again later. */
  async #sendOne(entry: Entry): Promise<void> {
    this.sendCount += 1;
    let answer: unknown;
    try {
      answer = await this.ports.transport.post(commandPath(entry.command), entry.command.body);
    } catch (error) {
      if (!this.#isRefusal(error)) throw error;
      this.#serverFaults = 0;
      return this.#refuse(entry, error);
    }
    this.#serverFaults = 0;
    const waiter = this.#takeWaiter(entry);
    await this.events.onAccepted(entry, answer);
    await this.remove([entry]).finally(() => waiter?.resolve(answer));
  }

  #isRefusal(error: unknown): error is AppError {
    if (!(error instanceof AppError)) return false;
    if (error.code === 'internal') return ++this.#serverFaults >= MAX_SERVER_FAULTS;
    return !SAYS_NOTHING_OF_THE_COMMAND.includes(error.code);
  }

  async #refuse(sent: Entry, error: AppError): Promise<void> {
    if (isQueued(sent)) {
      const refusal = { causeId: idOf(sent), message: error.message };
      await this.update(withDependants(sent, this.pending).map((entry) => ({ ...entry, refusal })));
      return this.ports.onRefused(error, sent.summary, true);
    }
    // The cashier carried on meanwhile, so it goes again, as something already done.
    if (this.pending.some((entry) => idOf(entry) === idOf(sent) && isQueued(entry))) return;
    const waiter = this.#takeWaiter(sent);
    await this.remove([sent]).finally(() =>
      waiter ? waiter.reject(error) : this.ports.onRefused(error, sent.summary, false),
    );
  }

  #takeWaiter(entry: Entry): Waiter | undefined {
    const waiter = this.#waiters.get(idOf(entry));
    this.#waiters.delete(idOf(entry));
    return waiter;
  }
}
