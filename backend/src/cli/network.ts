import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import { createSecureContext } from 'node:tls';

import type { FastifyInstance } from 'fastify';
import QRCode from 'qrcode';

import type { ServerOptions } from '../server';
import { SetupError } from '../setup-error';
import type { ListenOptions } from './options';

type Tls = ServerOptions['tls'];

const EVERY_ADDRESS = '0.0.0.0';
const VIRTUAL_INTERFACE = /^(docker|br-|veth|virbr|vmnet|vEthernet|utun|tun)/;

export const readTls = ({ tlsCert, tlsKey }: ListenOptions): Tls => {
  if (!tlsCert && !tlsKey) return undefined;
  if (!tlsCert || !tlsKey) throw new SetupError('HTTPS needs both --tls-cert and --tls-key.');
  try {
    const tls = { cert: readFileSync(tlsCert), key: readFileSync(tlsKey) };
    createSecureContext(tls);
    return tls;
  } catch (cause) {
    throw new SetupError(`Cannot use the TLS certificate and key: ${(cause as Error).message}.`);
  }
};

export const listen = async (app: FastifyInstance, options: ListenOptions): Promise<void> => {
  const { port } = options;
  const host = options.lan ? EVERY_ADDRESS : options.host;
  try {
    await app.listen({ host, port });
  } catch (cause) {
    const { code, syscall } = cause as NodeJS.ErrnoException;
    if (!syscall) throw cause;
    throw new SetupError(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the other program, or choose another with --port.`
        : `Cannot listen on ${host}, port ${port} (${code}).`,
    );
  }
};

/** Real networks first, since the first address goes in the QR code. */
const networkAddresses = (): string[] =>
  Object.entries(networkInterfaces())
    .sort(([first], [second]) => +VIRTUAL_INTERFACE.test(first) - +VIRTUAL_INTERFACE.test(second))
    .flatMap(([, addresses = []]) => addresses)
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);

/** Browsers accept a certificate only under a name that it bears. */
const certifiedName = (tls: Tls): string | undefined =>
  tls &&
  /DNS:(?!localhost\b)([\w.-]+)/.exec(new X509Certificate(tls.cert).subjectAltName ?? '')?.[1];

const describeForPhones = async (urls: string[], tls: Tls): Promise<string[]> => {
  if (!urls[0]) return ['This computer is on no network, so no phone can reach it.'];
  return [
    `On a phone, scan this or open ${urls.join(' or ')}`,
    await QRCode.toString(urls[0], { type: 'terminal', small: true }),
    ...(tls ? [] : ['This is plain http: keep it off the Wi-Fi that customers use.']),
  ];
};

export const describeAddresses = async (
  app: FastifyInstance,
  tls: Tls,
  lan = false,
): Promise<string[]> => {
  const { address, family, port } = app.server.address() as AddressInfo;
  const urlAt = (host: string): string => `${tls ? 'https' : 'http'}://${host}:${port}/app/`;
  const name = certifiedName(tls);
  const own = family === 'IPv6' ? `[${address}]` : address.replace(EVERY_ADDRESS, '127.0.0.1');
  const lines = [`Billiard Club is running at ${urlAt(name ?? own)}`];
  if (lan)
    lines.push(...(await describeForPhones((name ? [name] : networkAddresses()).map(urlAt), tls)));
  if (address === '127.0.0.1') lines.push('Only this computer can reach it; --lan lets phones in.');
  return lines;
};
