import { AppError } from '../errors';
import type { Command, Table, TableState } from '../schemas';
import { normaliseTime } from './timing';
import { mustFind, put, type Work } from './work';

export const TABLE_STATE_LABELS: Record<TableState, string> = {
  free: 'Free',
  in_play: 'In play',
  paused: 'Paused',
  reserved: 'Reserved',
  out_of_service: 'Out of service',
};

export const isOccupied = (table: Pick<Table, 'state'>): boolean =>
  table.state === 'in_play' || table.state === 'paused';

export const canTakePlay = (table: Table): boolean =>
  !table.archived && (table.state === 'free' || table.state === 'reserved');

export const findTable = (work: Work, id: string): Table =>
  mustFind(work.state.tables, id, 'Table');

export const checkVersion = (work: Work, table: Table, seen: number | undefined): void => {
  // After a refusal, a person has looked at the table as it is now.
  if (work.envelope.resolution || seen === table.version) return;
  throw new AppError('table_changed', 'Table changed on another device', { tableId: table.id });
};

/** A table that play is about to begin on. */
export const claimTable = (work: Work, id: string, seen: number): Table => {
  const table = findTable(work, id);
  if (work.isQueued || !isOccupied(table)) checkVersion(work, table, seen);
  if (isOccupied(table)) throw new AppError('table_in_use', 'Table already in use');
  if (!canTakePlay(table)) {
    const state = table.archived ? 'archived' : 'out of service';
    throw new AppError('table_unavailable', `${table.name} is ${state}`);
  }
  return table;
};

/** Raises the version by exactly one, so that a device can chain changes while offline. */
export const setTableState = (
  work: Work,
  table: Table,
  state: TableState,
  more: Partial<Table> = {},
): Table =>
  put(work.outcome.tables, {
    ...table,
    state,
    version: table.version + 1,
    note: null,
    reservedFor: null,
    ...more,
  });

export const freeTable = (work: Work, table: Table, at: string): Table =>
  setTableState(work, table, 'free', {
    lastStopAt: table.lastStopAt && table.lastStopAt > at ? table.lastStopAt : at,
  });

export const changeTableState = (work: Work, { targetId, body }: Command<'tableState'>): void => {
  const table = findTable(work, targetId);
  checkVersion(work, table, body.tableVersion);
  if (isOccupied(table)) throw new AppError('table_in_use', 'Table already in use');
  setTableState(work, table, body.state, {
    note: (body.state !== 'free' && body.note) || null,
    reservedFor:
      body.state === 'reserved' && body.reservedFor ? normaliseTime(body.reservedFor) : null,
  });
  work.outcome.summary = `Marked ${table.name} ${TABLE_STATE_LABELS[body.state].toLowerCase()}`;
};
