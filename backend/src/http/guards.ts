import { AppError } from '@billiard-club/core';
import fastifyCors from '@fastify/cors';
import fastifyHelmet from '@fastify/helmet';
import fastifyRateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

/** More than one process can serve, so only a flood meets it. */
const REQUESTS_PER_MINUTE = 600_000;
/** Each of these costs a password hash. A whole hall changing shift stays far below it. */
const SIGN_INS_PER_MINUTE = 600;

export const registerGuards = async (app: FastifyInstance): Promise<void> => {
  await app.register(fastifyHelmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      // No upgrade-insecure-requests: a hall may serve its own network over plain http.
      directives: {
        defaultSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'", 'data:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        frameSrc: ["'self'", 'blob:'],
        frameAncestors: ["'self'"],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
      },
    },
    strictTransportSecurity: { includeSubDomains: false },
    // Browsers refuse these two on plain http, and say so in the console.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  });
  await app.register(fastifyRateLimit, {
    timeWindow: 60_000,
    keyGenerator: ({ ip, routeOptions }) =>
      routeOptions.url?.startsWith('/auth/') ? `auth ${ip}` : ip,
    max: (_request, key) => (key.startsWith('auth ') ? SIGN_INS_PER_MINUTE : REQUESTS_PER_MINUTE),
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: (_request, { ttl }) =>
      new AppError('too_many_tries', 'Too many requests. Try again in a minute.', {
        retryAfterSeconds: Math.ceil(ttl / 1000),
      }),
  });
};

/** For the development server, which serves the app from another port. */
export const allowOrigin = async (app: FastifyInstance, origin: string): Promise<void> => {
  await app.register(fastifyCors, {
    origin: origin.split(','),
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after', 'content-disposition', 'date'],
  });
};
