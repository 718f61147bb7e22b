import { AppError } from '@billiard-club/core';
import type { LiveMessage } from '@billiard-club/core';
import type { WebSocket } from 'ws';

import type { Caller } from '../security/caller';
import type { Change } from './change';

const HEARTBEAT_MS = 25_000;
const GREETING_WAIT_MS = 10_000;
const TRY_AGAIN_LATER = 1013;
/** Plus the HTTP status: 4401 for a sign-out, 4403 for a suspension. */
const REFUSED = 4000;

interface Device {
  socket: WebSocket;
  token: string;
  caller: Caller;
  /** The latest lookup of its access, which messages wait for. */
  checking?: Promise<void>;
}

const send = (socket: WebSocket, message: LiveMessage): void =>
  socket.send(JSON.stringify(message));

const refuse = (socket: WebSocket, error: unknown): void =>
  error instanceof AppError
    ? socket.close(REFUSED + error.status, error.code)
    : socket.close(TRY_AGAIN_LATER);

const readToken = (message: unknown): string => {
  try {
    return String((JSON.parse(String(message)) as { token: unknown }).token);
  } catch {
    return '';
  }
};

/** The devices connected to this process, by club. */
export class LiveHub {
  readonly #clubs = new Map<string, Set<Device>>();

  constructor(private readonly identify: (token: string) => Promise<Caller>) {}

  /** The token comes as the first message, which keeps it out of proxies' logs. */
  accept(socket: WebSocket): void {
    const impatience = setTimeout(() => socket.terminate(), GREETING_WAIT_MS);
    let answered = true;
    const heartbeat = setInterval(() => {
      if (!answered) return socket.terminate();
      answered = false;
      socket.ping();
      // A page cannot see the protocol's own pings.
      send(socket, { topic: 'ping' });
    }, HEARTBEAT_MS);
    socket.on('pong', () => (answered = true));
    socket.once('close', () => [impatience, heartbeat].forEach(clearTimeout));
    socket.once('message', (message) => {
      clearTimeout(impatience);
      this.#join(socket, readToken(message)).catch((error: unknown) => refuse(socket, error));
    });
  }

  deliver(change: Change): void {
    for (const device of this.#clubs.get(change.orgId) ?? []) {
      if (change.topic === 'access') device.checking = this.#recheck(device);
      if (device.checking) void device.checking.then(() => this.#tell(device, change));
      else this.#tell(device, change);
    }
  }

  /** Devices read everything again when they reconnect. */
  disconnectAll(): void {
    for (const devices of this.#clubs.values()) {
      for (const { socket } of devices) socket.close(TRY_AGAIN_LATER);
    }
  }

  async #join(socket: WebSocket, token: string): Promise<void> {
    const device = { socket, token, caller: await this.identify(token) };
    if (socket.readyState !== socket.OPEN) return;
    const { orgId } = device.caller;
    const devices = this.#clubs.get(orgId) ?? new Set();
    this.#clubs.set(orgId, devices.add(device));
    socket.once('close', () => {
      devices.delete(device);
      if (devices.size === 0) this.#clubs.delete(orgId);
    });
    send(socket, { topic: 'ready' });
  }

  async #recheck(device: Device): Promise<void> {
    await device.checking;
    try {
      device.caller = await this.identify(device.token);
    } catch (error) {
      send(device.socket, { topic: 'access' });
      refuse(device.socket, error);
    }
  }

  #tell({ socket, caller }: Device, { topic, branchId }: Change): void {
    if (!branchId || caller.branchIds.includes(branchId)) send(socket, { topic, branchId });
  }
}
