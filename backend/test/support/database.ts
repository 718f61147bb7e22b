import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';

import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';

import { openEmbedded, openServer } from '../../src/db/database';
import type { Database } from '../../src/db/database';
import { readMigrations } from '../../src/db/migrate';

/** A PostgreSQL server on which the tests may create databases; unset, they run on PGlite. */
export const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL || undefined;

const CACHE = fileURLToPath(new URL('../../../node_modules/.cache/billiard-club', import.meta.url));

/** Copying a migrated database takes a fraction of the time of making one. */
const migratedImage = async (): Promise<Blob> => {
  const hash = createHash('sha256')
    .update(JSON.stringify(readMigrations()))
    .update(fs.readFileSync(new URL('../../package.json', import.meta.url)));
  const path = `${CACHE}/${hash.digest('hex')}.tar`;
  if (!fs.existsSync(path)) {
    const pglite = await PGlite.create();
    const database = await openEmbedded(async () => pglite);
    const image = await pglite.dumpDataDir('none');
    await database.close();
    const draft = `${path}.${randomUUID()}`;
    fs.mkdirSync(CACHE, { recursive: true });
    fs.writeFileSync(draft, Buffer.from(await image.arrayBuffer()));
    fs.renameSync(draft, path);
  }
  return new Blob([fs.readFileSync(path)]);
};

export const openMemoryDatabase = async (): Promise<Database> => {
  const loadDataDir = await migratedImage();
  return openEmbedded(() => PGlite.create({ loadDataDir }));
};

export const administer = async (statement: string): Promise<void> => {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

/** An empty database on the test PostgreSQL server. */
export const createServerDatabase = async (owner?: string) => {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name} ${owner ? `owner ${owner}` : ''}`);
  const url = new URL(TEST_DATABASE_URL!);
  url.pathname = name;
  return { name, url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
};

/** A fresh, migrated database on the engine under test, which closing destroys. */
export const openTestDatabase = async (): Promise<Database> => {
  if (!TEST_DATABASE_URL) return openMemoryDatabase();
  const { url, drop } = await createServerDatabase();
  const database = await openServer(url);
  return { ...database, close: () => database.close().finally(drop) };
};
