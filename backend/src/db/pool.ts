import pg from 'pg';

type Parser = (text: string) => unknown;

const { builtins, getTypeParser } = pg.types;
const TEXT_ARRAY = 1009;
const INT8_ARRAY = 1016;
const DATE_ARRAY = 1182;
const NUMERIC_ARRAY = 1231;

const standardParser = getTypeParser as (oid: number) => Parser;
const parseTime = standardParser(builtins.TIMESTAMPTZ) as (text: string) => Date;
const parseTexts = standardParser(TEXT_ARRAY) as (text: string) => string[];

/** Rows come back ready for JSON, and money never passes through a float. */
const PARSERS: Record<number, Parser> = {
  [builtins.TIMESTAMPTZ]: (text) => parseTime(text).toISOString(),
  [builtins.INT8]: Number,
  [builtins.DATE]: String,
  [INT8_ARRAY]: (text) => parseTexts(text).map(Number),
  [DATE_ARRAY]: parseTexts,
  [NUMERIC_ARRAY]: parseTexts,
};

export const createPool = (config: pg.PoolConfig): pg.Pool => {
  const pool = new pg.Pool({
    ...config,
    pipeline: true,
    // An idle connection keeps its prepared statements.
    idleTimeoutMillis: 0,
    types: { getTypeParser: (oid: number) => PARSERS[oid] ?? standardParser(oid) },
  });
  // A lost connection fails the queries on it; unheard, its event would end the process too.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
};
