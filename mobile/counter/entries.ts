import {
  AppError,
  commandSessionId,
  type Amount,
  type Command,
  type Sale,
} from '@billiard-club/core';

import type { KeyValueStorage, Place } from '@/counter/ports';

export const QUEUE_FORMAT = 1;

/** A command that the server has not accepted yet. */
export interface Entry extends Place {
  format: typeof QUEUE_FORMAT;
  order: number;
  author: { staffId: string; name: string };
  command: Command;
  summary: string;
  tableName: string | null;
  /** The money that changed hands. */
  amount: Amount | null;
  touchedIds: string[];
  sale?: Sale;
  /** Set while it needs attention. `causeId` is the clientId of the command that was refused. */
  refusal?: { causeId: string; message: string };
}

export const idOf = (entry: Entry): string => entry.command.body.clientId;

export const isQueued = (entry: Entry): boolean => entry.command.body.queued === true;

export const withBody = (entry: Entry, changes: object): Entry => ({
  ...entry,
  command: { ...entry.command, body: { ...entry.command.body, ...changes } } as Command,
});

/** The entry, and the later ones of its session, which make no sense without it. */
export const withDependants = (cause: Entry, pending: readonly Entry[]): Entry[] => {
  const sessionId = commandSessionId(cause.command);
  if (!sessionId) return [cause];
  return pending.filter(
    (entry) => entry.order >= cause.order && commandSessionId(entry.command) === sessionId,
  );
};

/** The Floor shows such a bill as unpaid, though the customer has paid it. */
export const assertNotPaidInAttention = (command: Command, entries: readonly Entry[]): void => {
  const sessionId = command.type === 'sale' && command.body.sessionId;
  const isTaken = (entry: Entry): boolean =>
    !!entry.refusal && entry.command.type === 'sale' && entry.command.body.sessionId === sessionId;
  if (sessionId && entries.some(isTaken)) {
    throw new AppError('already_paid', 'This bill was paid; the payment is in Needs attention');
  }
};

const prefixOf = ({ server, orgId }: Place): string => `queue:${server}:${orgId}:`;

// One key each, so that two browser tabs cannot overwrite each other's commands.
const keyOf = (entry: Entry): string => prefixOf(entry) + idOf(entry);

export const saveEntry = (storage: KeyValueStorage, entry: Entry): Promise<void> =>
  storage.setItem(keyOf(entry), JSON.stringify(entry)).catch(() => {
    throw new AppError(
      'storage_failed',
      'Not saved. Free some space on this device and try again.',
    );
  });

export const deleteEntry = (storage: KeyValueStorage, entry: Entry): Promise<void> =>
  storage.removeItem(keyOf(entry));

/** The club's entries, in order. Any of them may have been sent before the app closed. */
export const loadEntries = async (storage: KeyValueStorage, place: Place): Promise<Entry[]> => {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefixOf(place)));
  const texts = await Promise.all(keys.map((key) => storage.getItem(key)));
  return texts
    .flatMap((text) => (text ? [JSON.parse(text) as Entry] : []))
    .filter((entry) => entry.format === QUEUE_FORMAT)
    .map((entry) => withBody(entry, { queued: true }))
    .sort((first, second) => first.order - second.order);
};
