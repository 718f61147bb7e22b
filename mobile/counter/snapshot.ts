import {
  replayCommand,
  type Catalogue,
  type CounterState,
  type Floor,
  type MemberBrief,
} from '@billiard-club/core';

import { idOf, type Entry } from '@/counter/entries';
import type { CounterPorts } from '@/counter/ports';
import { ServerClock } from '@/counter/server-clock';

type BranchState = Omit<CounterState, 'members'> & Pick<Catalogue, 'staff'>;

interface Stored {
  state: BranchState;
  /** Accepted commands that are already part of `state`, and must not be replayed again. */
  acceptedIds: string[];
  offsetMs: number;
  savedAtMs: number;
}

const replay = (state: BranchState, members: MemberBrief[], entry: Entry): BranchState => {
  const after = replayCommand({ ...state, members }, entry.command, entry.author);
  return { ...state, tables: after.tables, sessions: after.sessions, products: after.products };
};

/** The branch as the server last described it, kept on the device for working offline. */
export class Snapshot {
  readonly clock: ServerClock;
  state: BranchState | null = null;
  members: MemberBrief[] = [];
  acceptedIds: string[] = [];

  constructor(private readonly ports: CounterPorts) {
    this.clock = new ServerClock(ports.deviceTimeMs);
  }

  async load(): Promise<void> {
    const { storage, cacheKey } = this.ports;
    const [text, members] = await Promise.all([
      storage.getItem(cacheKey),
      storage.getItem(`${cacheKey}:members`),
    ]);
    if (members) this.members = JSON.parse(members) as MemberBrief[];
    if (!text) return;
    const stored = JSON.parse(text) as Stored;
    this.state = stored.state;
    this.acceptedIds = stored.acceptedIds;
    this.clock.restore(stored.offsetMs, stored.savedAtMs);
  }

  replace(floor: Floor, catalogue: Catalogue): Promise<void> {
    this.state = {
      ...catalogue,
      tables: floor.tables,
      sessions: floor.sessions.map(({ bill: _bill, ...session }) => session),
      products: catalogue.products.map((product) => {
        const [stock, held] = floor.stock[product.id] ?? [product.stock, product.held];
        return { ...product, stock, held };
      }),
    };
    this.acceptedIds = this.acceptedIds.slice(-1);
    return this.#saveState();
  }

  accept(entry: Entry): Promise<void> {
    if (this.state) this.state = replay(this.state, this.members, entry);
    this.acceptedIds = [...this.acceptedIds, idOf(entry)];
    return this.#saveState();
  }

  setMembers(members: MemberBrief[]): Promise<void> {
    this.members = members;
    return this.#save(`${this.ports.cacheKey}:members`, members);
  }

  withPending(entries: readonly Entry[]): BranchState | null {
    return (
      this.state &&
      entries
        .filter((entry) => !this.acceptedIds.includes(idOf(entry)))
        .reduce((state, entry) => replay(state, this.members, entry), this.state)
    );
  }

  async #saveState(): Promise<void> {
    const { state, acceptedIds, clock } = this;
    if (!state) return;
    const savedAtMs = clock.nowMs();
    const stored: Stored = { state, acceptedIds, savedAtMs, offsetMs: clock.offsetMs };
    await this.#save(this.ports.cacheKey, stored);
  }

  async #save(key: string, value: unknown): Promise<void> {
    // An answer that arrives after sign-out must not refill the wiped cache.
    if (!this.ports.actor()) return;
    // The server has all of this, so a full disk need not stop the counter.
    await this.ports.storage.setItem(key, JSON.stringify(value)).catch(() => null);
  }
}
