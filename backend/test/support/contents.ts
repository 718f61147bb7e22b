import { listTables } from '../../src/backups/catalogue';
import type { Database } from '../../src/db/database';

/** Every stored row, by table, in a form that can be compared across engines. */
export const readContents = (database: Database) =>
  database.transaction(async (transaction) => {
    const contents: Record<string, any[]> = {};
    for (const { name, key } of await listTables(transaction)) {
      const all = `select to_jsonb(stored.*) as row from ${name} stored order by ${key.join()}`;
      contents[name] = (await transaction.script(all)).rows.map(({ row }) => row);
    }
    return contents;
  });
