import { AppError } from '../errors';
import { PERMISSIONS } from '../permissions';
import { COMMAND_ROUTES, type Command } from '../schemas';
import { decide } from './decide';
import { isUnsettled } from './session-record';
import type { CounterState, Outcome } from './state';
import { byId } from './work';

/** Records that did not change keep their identity, so that screens can skip them. */
const merge = <Item extends { id: string }>(
  records: readonly Item[],
  changes: readonly Item[],
): readonly Item[] =>
  changes.length === 0
    ? records
    : [
        ...records.map((record) => byId(changes, record.id) ?? record),
        ...changes.filter((change) => !byId(records, change.id)),
      ];

/** The state as a device holds it after an outcome: settled sessions leave the Floor. */
export const applyOutcome = (state: CounterState, outcome: Outcome): CounterState => ({
  ...state,
  tables: merge(state.tables, outcome.tables),
  products: merge(state.products, outcome.products),
  sessions:
    outcome.sessions.length === 0
      ? state.sessions
      : merge(state.sessions, outcome.sessions).filter(isUnsettled),
});

/**
 * Shows a command that this device has already accepted, over a state that may have moved since.
 * Versions, stock and permissions are for the server to judge, so they hide nothing here. A command
 * that no longer makes sense leaves the state as it is.
 */
export const replayCommand = (
  state: CounterState,
  command: Command,
  author: { staffId: string; name: string },
): CounterState => {
  const { at, clientId } = command.body;
  if (!at) throw new Error('A stored command carries its time');
  const lenient = { ...command, body: { ...command.body, resolution: 'record_anyway' } } as Command;
  const actor = { ...author, permissions: PERMISSIONS };
  try {
    return applyOutcome(state, decide(state, lenient, { actor, now: at, newId: () => clientId }));
  } catch (error) {
    if (error instanceof AppError) return state;
    throw error;
  }
};

export const commandPath = (command: Command): string =>
  COMMAND_ROUTES[command.type].replace(':id', command.targetId ?? '');

/** The session that a command starts, changes or pays for. */
export const commandSessionId = (command: Command): string | undefined => {
  if (command.type === 'start') return command.body.id;
  if (command.type === 'sale') return command.body.sessionId ?? undefined;
  return COMMAND_ROUTES[command.type].startsWith('/sessions/') ? command.targetId : undefined;
};
