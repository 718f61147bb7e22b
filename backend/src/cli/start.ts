import { holdsDatabase } from '../db/data-folder';
import { WEB_ROOT } from '../paths';
import { backupJob } from '../schedulers/backup-job';
import { createServer } from '../server';
import type { ServerOptions } from '../server';
import { SetupError } from '../setup-error';
import { describeAddresses, listen, readTls } from './network';
import { backupFolder } from './options';
import type { ListenOptions, StoreOptions } from './options';
import { openStore } from './store';

const readEnvironment = (): Partial<ServerOptions> => {
  const { SMTP_URL, MAIL_FROM, ALLOW_ORIGIN, LOG_LEVEL } = process.env;
  if (SMTP_URL && !/^smtps?:\/\//.test(SMTP_URL)) {
    throw new SetupError('SMTP_URL must look like smtps://user:password@host.');
  }
  return {
    mail: SMTP_URL ? { smtpUrl: SMTP_URL, from: MAIL_FROM || undefined } : undefined,
    allowOrigin: ALLOW_ORIGIN,
    logLevel: LOG_LEVEL || undefined,
  };
};

// The listeners stay, because npm passes on a Ctrl+C that the terminal has already sent.
const stopSignal = (): Promise<unknown> =>
  new Promise((resolve) => ['SIGINT', 'SIGTERM'].forEach((name) => process.on(name, resolve)));

/** Serves until told to stop, then finishes the requests in hand. */
export const serve = async (
  options: StoreOptions & ListenOptions,
  { extraJobs, notes }: Pick<ServerOptions, 'extraJobs'> & { notes: string[] },
): Promise<void> => {
  const tls = readTls(options);
  const settings = { ...readEnvironment(), tls, trustProxy: options.trustProxy, extraJobs };
  if (!options.databaseUrl && !holdsDatabase(options.dataDir)) console.log('Creating the database');
  const database = await openStore(options);
  const stopped = stopSignal();
  try {
    const server = await createServer({ ...settings, database, webRoot: WEB_ROOT });
    try {
      await listen(server.app, options);
      console.log(
        [...(await describeAddresses(server.app, tls, options.lan)), ...notes].join('\n'),
      );
      server.scheduler.start();
      await stopped;
    } finally {
      await server.close();
    }
  } finally {
    await database.close();
  }
};

/** A PostgreSQL server usually has backups of its own, so there they are made only on request. */
export const start = (options: StoreOptions & ListenOptions): Promise<void> => {
  const { databaseUrl, dataDir, backupDir } = options;
  const folder = backupFolder(options);
  const notes = [`Data: ${databaseUrl ? 'PostgreSQL' : dataDir}`];
  if (databaseUrl && !backupDir) return serve(options, { notes });
  return serve(options, {
    extraJobs: [backupJob(folder, databaseUrl ? undefined : dataDir)],
    notes: [...notes, `Hourly backups: ${folder}`],
  });
};
