import type { Actor, AppError } from '@billiard-club/core';

export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Each call resolves to the answer's body, or throws an `AppError`. */
export interface Transport {
  get<Result>(url: string, params?: object): Promise<Result>;
  post(url: string, body: unknown): Promise<unknown>;
}

export interface Place {
  server: string;
  orgId: string;
  branchId: string;
}

/** All that the counter needs from the device, so that tests can run it without one. */
export interface CounterPorts {
  place: Place;
  storage: KeyValueStorage;
  /** Where the snapshot is kept. Unlike the queue, it is wiped at sign-out. */
  cacheKey: string;
  transport: Transport;
  deviceTimeMs(): number;
  newId(): string;
  isOffline(): boolean;
  /** `null` once the person who opened this counter has signed out. */
  actor(): (Actor & { branchIds: readonly string[] }) | null;
  /** A refusal that nobody is waiting for. `isKept` when it went to Needs attention. */
  onRefused(error: AppError, summary: string, isKept: boolean): void;
}
