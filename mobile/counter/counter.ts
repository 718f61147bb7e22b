import {
  AppError,
  byId,
  COMMAND_RULES,
  commandPath,
  type Catalogue,
  type CounterState,
  type Floor,
  type MemberBrief,
  type Outcome,
  type Sale,
} from '@billiard-club/core';
import { replaceEqualDeep } from '@tanstack/react-query';

import { buildEntry, toCommand, type Intent } from '@/counter/build-command';
import { assertNotPaidInAttention, QUEUE_FORMAT, type Entry } from '@/counter/entries';
import { Outbox } from '@/counter/outbox';
import type { CounterPorts } from '@/counter/ports';
import { Snapshot } from '@/counter/snapshot';

export interface CounterView extends CounterState {
  members: MemberBrief[];
  staff: Catalogue['staff'];
  /** Sessions, tables and sales with changes that the server has not accepted yet. */
  unsentIds: string[];
}

export interface CounterStatus {
  view: CounterView | null;
  loadError: Error | null;
  entries: Entry[];
  /** Sales made on this device since it started, as the server booked them. */
  bookedSales: Record<string, Sale>;
}

export interface Result {
  /** Undefined for a command that only the server can decide. */
  outcome: Outcome;
  /** `null` when the command was queued. */
  answer: unknown;
}

export const NO_STATUS: CounterStatus = {
  view: null,
  loadError: null,
  entries: [],
  bookedSales: {},
};

const noConnection = (): AppError =>
  new AppError('unreachable', 'This needs the server. Check the connection and try again.');

/** One branch's counter on one device: the server's last state, with the queue replayed over it. */
export class Counter {
  status = NO_STATUS;
  readonly snapshot: Snapshot;
  readonly outbox: Outbox;
  readonly #loaded: Promise<unknown>;
  /** Ids of direct commands that got no answer, so that trying again cannot act twice. */
  readonly #unansweredIds = new Map<string, string>();
  #catalogue: Promise<Catalogue> | null = null;
  #deciding: Promise<unknown>;
  #readCount = 0;
  #newestRead = 0;

  constructor(
    readonly ports: CounterPorts,
    private readonly onStatus: (status: CounterStatus) => void,
  ) {
    this.snapshot = new Snapshot(ports);
    this.outbox = new Outbox(ports, {
      onChange: () => this.#publish(),
      onAccepted: (entry, answer) => this.#accept(entry, answer),
      onDrained: () => void this.readFloor(),
    });
    this.#loaded = Promise.all([this.snapshot.load().catch(() => null), this.outbox.load()]).then(
      () => this.#publish(),
    );
    this.#deciding = this.#loaded;
  }

  /** Sends what is waiting, then reads everything again. Never throws. */
  async refresh(): Promise<void> {
    this.#catalogue = null;
    await Promise.all([this.readFloor(), this.readMembers()]);
  }

  readCatalogue(): Promise<void> {
    this.#catalogue = null;
    return this.readFloor();
  }

  async readFloor(): Promise<void> {
    const { transport, place } = this.ports;
    const query = { branchId: place.branchId };
    try {
      await this.#loaded;
      await this.#flush();
      if (!this.ports.actor()) return;
      const { sendCount } = this.outbox;
      const read = ++this.#readCount;
      const [floor, catalogue] = await Promise.all([
        transport.get<Floor>('/floor', query).then((answer) => {
          this.snapshot.clock.learn(answer.serverTime);
          return answer;
        }),
        (this.#catalogue ??= transport.get<Catalogue>('/catalogue', query)),
      ]);
      // It may or may not include a command sent meanwhile. Another read follows that send.
      if (sendCount !== this.outbox.sendCount || read < this.#newestRead) return;
      this.#newestRead = read;
      const saved = this.snapshot.replace(floor, catalogue);
      this.#publish({ loadError: null });
      await saved;
    } catch (error) {
      this.#catalogue = null;
      this.#publish({ loadError: error as Error });
    }
  }

  /** The counter works without this list, so a failure keeps the last one. */
  async readMembers(): Promise<void> {
    try {
      await this.#loaded;
      const { items } = await this.ports.transport.get<{ items: MemberBrief[] }>('/members/recent');
      await this.snapshot.setMembers(items);
      this.#publish();
    } catch {
      return;
    }
  }

  rememberMember({ id, name, phone, tierId, status }: MemberBrief): void {
    const others = this.snapshot.members.filter((member) => member.id !== id);
    void this.snapshot.setMembers([{ id, name, phone, tierId, status }, ...others]);
    this.#publish();
  }

  /** Resolves once the command is stored. */
  async run(intent: Intent): Promise<Outcome> {
    if (COMMAND_RULES[intent.type].needsServer) return (await this.#sendDirectly(intent)).outcome;
    return this.#enqueue(intent);
  }

  /** Resolves with the server's answer, or without it once the command is queued. */
  async runAndWait(intent: Intent, carryOn?: AbortSignal): Promise<Result> {
    if (COMMAND_RULES[intent.type].needsServer) return this.#sendDirectly(intent);
    let stored!: Promise<Outcome>;
    const answered = new Promise((resolve, reject) => {
      stored = this.#enqueue(intent, { resolve, reject });
    });
    const outcome = await stored;
    const stopWaiting = (): void => this.outbox.stopWaiting();
    if (carryOn?.aborted) stopWaiting();
    carryOn?.addEventListener('abort', stopWaiting);
    try {
      return { outcome, answer: await answered };
    } catch (error) {
      // The screen should show the refusal beside the fresh bill.
      await this.readCatalogue();
      throw error;
    } finally {
      carryOn?.removeEventListener('abort', stopWaiting);
    }
  }

  /** One at a time, so that each command is decided on top of the one before it. */
  #enqueue(intent: Intent, waiter?: Parameters<Outbox['add']>[1]): Promise<Outcome> {
    const stored = this.#deciding.then(async () => {
      await this.#fetchMember(intent);
      const { view } = this.status;
      const actor = this.ports.actor();
      if (!view || !actor) throw noConnection();
      const { clock } = this.snapshot;
      const order = Math.max(clock.nowMs(), (this.outbox.entries.at(-1)?.order ?? 0) + 1);
      const { entry, outcome } = buildEntry(
        view,
        intent,
        { format: QUEUE_FORMAT, order, ...this.ports.place },
        { actor, now: clock.now(), newId: this.ports.newId },
      );
      assertNotPaidInAttention(entry.command, this.outbox.entries);
      await this.outbox.add(entry, waiter);
      return outcome;
    });
    this.#deciding = stored.catch(() => null);
    return stored;
  }

  /** A member found by searching the server may not be among the recent ones. */
  async #fetchMember({ type, body, targetId }: Intent): Promise<void> {
    const id = type === 'account' ? targetId : (body as { memberId?: string | null }).memberId;
    if (!id || byId(this.snapshot.members, id) || this.ports.isOffline()) return;
    const member = await this.ports.transport.get<MemberBrief>(`/members/${id}`).catch(() => null);
    if (member) this.rememberMember(member);
  }

  async #sendDirectly(intent: Intent): Promise<Result> {
    // A cash-up or a refund must come after every sale that this device has taken.
    await this.#deciding;
    await this.#flush();
    const content = JSON.stringify(intent);
    const clientId = this.#unansweredIds.get(content) ?? this.ports.newId();
    const command = toCommand(intent, { clientId });
    this.#unansweredIds.set(content, clientId);
    const answer = await this.ports.transport.post(commandPath(command), command.body);
    this.#unansweredIds.delete(content);
    void this.readFloor();
    return { answer } as Result;
  }

  async #flush(): Promise<void> {
    await this.outbox.send();
    if (this.outbox.pending.length > 0) throw noConnection();
  }

  async #accept(entry: Entry, answer: unknown): Promise<void> {
    if (entry.sale) {
      const bookedSales = { ...this.status.bookedSales, [entry.sale.id]: answer as Sale };
      this.#publish({ bookedSales });
    }
    if (entry.branchId === this.ports.place.branchId) await this.snapshot.accept(entry);
  }

  #publish(changes: Partial<CounterStatus> = {}): void {
    const { snapshot, outbox, ports } = this;
    const pending = outbox.pending.filter(({ branchId }) => branchId === ports.place.branchId);
    const state = snapshot.withPending(pending);
    const unsentIds = pending.flatMap(({ touchedIds }) => touchedIds);
    // Unchanged parts keep their identity, so that only what changed is redrawn.
    const view = replaceEqualDeep(
      this.status.view,
      state && { ...state, members: snapshot.members, unsentIds },
    );
    this.status = { ...this.status, ...changes, view, entries: outbox.visible };
    this.onStatus(this.status);
  }
}
