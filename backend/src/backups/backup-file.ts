// A backup is gzipped text: a header line, a line for each page of rows, and an end line.
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';

import * as z from 'zod';

import type { Clock } from '../clock';
import type { Database } from '../db/database';
import { assertKnownMigrations } from '../db/migrate';
import { flushPath } from '../flush-path';
import { SetupError } from '../setup-error';
import { withSnapshot } from './snapshot';
import type { Snapshot } from './snapshot';

const FORMAT = 'billiard-club backup 1';
const END = 'end';

// A sale may have to wait for one page, so each takes about as long as a sale.
const PAGE_BYTES = 48_000;
const PAGE_ROWS = 250;

const headerSchema = z.object({
  format: z.literal(FORMAT),
  takenAt: z.iso.datetime(),
  migrations: z.array(z.string()),
});

export type BackupHeader = z.output<typeof headerSchema>;

async function* toLines({ takenAt, migrations, tables, read }: Snapshot): AsyncGenerator<string> {
  yield `${JSON.stringify({ format: FORMAT, takenAt, migrations })}\n`;
  for (const table of tables) {
    let rows = await read(table, undefined, 1);
    while (rows.length > 0) {
      // Rows stay the database's own text, so that no amount passes through a float.
      const json = rows.map((row) => row.json).join();
      yield `${table.name}\t[${json.replace(/[\r\n]/g, ' ')}]\n`;
      const fitting = Math.ceil((PAGE_BYTES * rows.length) / json.length);
      rows = await read(table, rows.at(-1)?.key, Math.min(fitting, PAGE_ROWS));
    }
  }
  yield `${END}\n`;
}

/** The file appears only once it is whole and on the disk. Returns the time that it reaches. */
export const writeBackup = async (
  { database, clock }: { database: Database; clock: Clock },
  path: string,
  signal?: AbortSignal,
): Promise<Date> => {
  const draft = `${path}.part`;
  await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  try {
    const takenAt = await withSnapshot(database, clock, async (snapshot) => {
      const file = createWriteStream(draft, { mode: 0o600 });
      await pipeline(toLines(snapshot), createGzip(), file, { signal });
      return snapshot.takenAt;
    });
    await flushPath(draft);
    await rename(draft, path);
    await flushPath(dirname(path));
    return takenAt;
  } finally {
    await rm(draft, { force: true });
  }
};

async function* readLines(path: string): AsyncGenerator<string> {
  const input = createGunzip();
  // A failure destroys `input`, which ends the loop below by throwing.
  pipeline(createReadStream(path), input).catch(() => undefined);
  try {
    yield* createInterface({ input, crlfDelay: Infinity });
  } finally {
    input.destroy();
  }
}

/** Reads the whole file, so that gzip's checksum and the end line vouch for every row. */
export const checkBackup = async (path: string): Promise<BackupHeader> => {
  let header: BackupHeader | undefined;
  let last = '';
  try {
    for await (last of readLines(path)) header ??= headerSchema.parse(JSON.parse(last));
  } catch (cause) {
    const { code, syscall } = cause as NodeJS.ErrnoException;
    if (syscall) throw new SetupError(`Cannot read ${path} (${code}).`, { cause });
    header = undefined;
  }
  if (!header || last !== END) {
    throw new SetupError(`${path} is damaged, or is not a backup. Nothing was changed.`);
  }
  assertKnownMigrations(header.migrations);
  return header;
};

export async function* readPages(path: string): AsyncGenerator<{ table: string; json: string }> {
  for await (const line of readLines(path)) {
    const tab = line.indexOf('\t');
    if (tab > 0) yield { table: line.slice(0, tab), json: line.slice(tab + 1) };
  }
}
