import { sql } from 'kysely';

import type { Visit } from './scope';

/** Throws unless the database answers. */
export const checkHealth = async (
  visit: Visit<null>,
): Promise<{ status: 'ok'; serverTime: string }> => {
  await visit.unrestricted((db) => sql`select 1`.execute(db));
  return { status: 'ok', serverTime: visit.now.toISOString() };
};
