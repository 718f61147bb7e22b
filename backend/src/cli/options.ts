import { join, resolve } from 'node:path';

import { InvalidArgumentError, Option } from 'commander';
import envPaths from 'env-paths';

export interface StoreOptions {
  dataDir: string;
  databaseUrl?: string;
  backupDir?: string;
}

export interface ListenOptions {
  port: number;
  host: string;
  lan?: boolean;
  tlsCert?: string;
  tlsKey?: string;
  trustProxy?: string;
}

const parsePort = (text: string): number => {
  if (/^\d{1,5}$/.test(text) && Number(text) <= 65_535) return Number(text);
  throw new InvalidArgumentError('A port is a number up to 65535.');
};

const parseUrl = (text: string): string => text.trim();
const parsePath = (text: string): string => resolve(text);

const option = (flags: string, variable: string, description: string): Option => {
  // Compose files and service managers pass an unset variable as an empty one.
  if (process.env[variable] === '') delete process.env[variable];
  return new Option(flags, description).env(variable);
};

export const dataDirOption = (): Option =>
  option('--data-dir <folder>', 'DATA_DIR', "the embedded database's folder")
    .argParser(parsePath)
    .default(envPaths('billiard-club', { suffix: '' }).data);

export const storeOptions = (): Option[] => [
  dataDirOption(),
  option('--database-url <url>', 'DATABASE_URL', 'use this PostgreSQL server').argParser(parseUrl),
];

export const backupDirOption = (): Option =>
  option(
    '--backup-dir <folder>',
    'BACKUP_DIR',
    'where backups go, best on another disk (default: "backups" in the data folder)',
  ).argParser(parsePath);

export const listenOptions = (): Option[] => [
  option('--port <number>', 'PORT', 'the port to listen on').argParser(parsePort).default(8080),
  option('--host <address>', 'HOST', 'the address to listen on').default('127.0.0.1'),
  new Option('--lan', "open to the hall's network, and print a QR code for phones"),
  option('--tls-cert <file>', 'TLS_CERT', 'serve HTTPS with this certificate chain (PEM)'),
  option('--tls-key <file>', 'TLS_KEY', "the certificate's private key (PEM)"),
  option('--trust-proxy <addresses>', 'TRUST_PROXY', "a reverse proxy's addresses or ranges"),
];

export const backupFolder = ({ backupDir, dataDir }: StoreOptions): string =>
  backupDir ?? join(dataDir, 'backups');
