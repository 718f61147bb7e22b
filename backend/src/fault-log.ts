import pg from 'pg';

/** What may be logged of an error. The database's detail can quote a row, so it is left out. */
export const describeFault = (error: unknown): Record<string, unknown> => {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code } = error as NodeJS.ErrnoException;
  const isFromDatabase = error instanceof pg.DatabaseError;
  return {
    code,
    stack: isFromDatabase && code?.startsWith('22') ? undefined : error.stack,
    cause: error.cause === undefined ? undefined : describeFault(error.cause),
  };
};
