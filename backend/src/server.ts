import { LIMITS, notFound } from '@billiard-club/core';
import fastifySwagger from '@fastify/swagger';
import fastifyWebsocket from '@fastify/websocket';
import Fastify from 'fastify';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';

import { systemClock } from './clock';
import type { Clock } from './clock';
import { routes } from './controllers/routes';
import type { Database } from './db/database';
import { describeFault } from './fault-log';
import { sendError } from './http/error-mapper';
import { allowOrigin, registerGuards } from './http/guards';
import { registerRoute } from './http/register-route';
import { registerWebApp } from './http/web-app';
import { LiveHub } from './live/hub';
import { Relay } from './live/relay';
import type { MailSettings, Platform } from './platform';
import type { Job } from './schedulers/job';
import { jobs } from './schedulers/jobs';
import { maintenanceJob } from './schedulers/maintenance-job';
import { Scheduler } from './schedulers/scheduler';
import { identifyStaff } from './security/gate';
import { VERSION } from './version';

const DRAIN_MS = 8000;

export interface ServerOptions {
  database: Database;
  clock?: Clock;
  /** The folder of the app's web build. */
  webRoot?: string;
  mail?: MailSettings;
  tls?: { cert: Buffer; key: Buffer };
  /** Addresses of the proxies whose X-Forwarded-For is believed. */
  trustProxy?: string;
  allowOrigin?: string;
  logLevel?: string;
  extraJobs?: Job[];
}

export interface Server {
  app: FastifyInstance;
  platform: Platform;
  scheduler: Scheduler;
  /** Finishes the requests and the job in hand. The database stays open. */
  close(): Promise<void>;
}

const createApp = ({ tls, trustProxy, logLevel = 'warn' }: ServerOptions): FastifyInstance => {
  const app = Fastify({
    ...(tls && { https: tls }),
    trustProxy,
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: 60_000,
    // Addresses can hold a member's name or phone, so requests are logged by route alone.
    logger: { level: logLevel, serializers: { req: ({ method }) => ({ method }) } },
    frameworkErrors: sendError,
    // Requests that arrive on an open connection during shutdown are served.
    return503OnClosing: false,
  }) as FastifyInstance;
  // Routes parse their own input, after authentication.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
  app.setValidatorCompiler(() => () => true);
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(notFound('Route'), request, reply));
  return app;
};

const registerOpenApi = async (app: FastifyInstance): Promise<void> => {
  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Billiard Club', version: VERSION },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
};

/** Stops listening, and closes each connection once its request has been answered. */
const drain = async (app: FastifyInstance): Promise<void> => {
  const sweep = setInterval(() => {
    app.server.closeIdleConnections();
    for (const socket of app.websocketServer.clients) socket.terminate();
  }, 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
  await app.close().finally(() => [sweep, deadline].forEach(clearTimeout));
};

export const createServer = async (options: ServerOptions): Promise<Server> => {
  const { database, clock = systemClock, mail, extraJobs = [] } = options;
  const hub = new LiveHub((token) => identifyStaff(platform, token));
  const relay = database.url
    ? new Relay(database.url, {
        onChange: (change) => hub.deliver(change),
        onGap: () => hub.disconnectAll(),
      })
    : undefined;
  const platform: Platform = {
    database,
    clock,
    mail,
    publish: (change) => {
      hub.deliver(change);
      relay?.send(change);
    },
  };

  const app = createApp(options);
  await registerGuards(app);
  if (options.allowOrigin) await allowOrigin(app, options.allowOrigin);
  await registerOpenApi(app);
  await app.register(fastifyWebsocket, { options: { maxPayload: 1024 } });
  app.get('/live', { websocket: true, schema: { hide: true } }, (socket) => hub.accept(socket));
  for (const route of routes) registerRoute(app, platform, route);
  if (options.webRoot) await registerWebApp(app, options.webRoot);
  await relay?.connect();

  const scheduler = new Scheduler(platform, [...jobs, maintenanceJob, ...extraJobs], (job, error) =>
    app.log.error({ job, fault: describeFault(error) }, 'A scheduled job failed'),
  );
  const close = async (): Promise<void> => {
    await Promise.all([drain(app), scheduler.stop()]);
    await relay?.close();
  };
  return { app, platform, scheduler, close };
};
