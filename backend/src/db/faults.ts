import pg from 'pg';

/** The database cannot serve just now. Nothing is wrong with the request, so it may be retried. */
export class DatabaseUnavailableError extends Error {
  constructor(cause: unknown) {
    super('The database is unavailable', { cause });
  }
}

// Connection, deadlock, resources (a full disk), shutdown or timeout, I/O, read-only, lock wait.
const PASSING_STATES = /^(08|40|53|57|58|25006|25P03|55P03)/;

/** An error from `pg` that is not the server's own answer means that the connection failed. */
export const classifyFault = (error: unknown): Error =>
  error instanceof pg.DatabaseError && !PASSING_STATES.test(error.code ?? '')
    ? error
    : new DatabaseUnavailableError(error);

export const violatedConstraint = (error: unknown): string | undefined =>
  error instanceof pg.DatabaseError ? error.constraint : undefined;
