import { AppError, ERROR_STATUS, idField, notFound } from '@billiard-club/core';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import * as z from 'zod';

import type { Platform } from '../platform';
import { createVisit, runScoped } from '../security/gate';
import type { Scope } from '../security/scope';
import { assertStorable, parseInput, parseJson } from './input';
import type { Route } from './route';

const errorSchema = z
  .object({
    code: z.enum(Object.keys(ERROR_STATUS)),
    message: z.string(),
    details: z.record(z.string(), z.unknown()).optional(),
  })
  .meta({ id: 'Error' });

const describe = (route: Route): FastifySchema => {
  const ids = [...route.path.matchAll(/:(\w+)/g)].map(([, name]) => [name, idField]);
  const status = route.status ?? (route.response || route.method === 'GET' ? 200 : 204);
  return {
    summary: route.summary,
    tags: [route.path.split('/')[1] ?? ''],
    security: route.access === 'public' ? [] : [{ bearer: [] }],
    ...{ 'x-access': route.access },
    ...(ids.length > 0 && { params: z.object(Object.fromEntries(ids)) }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    ...(route.upload && {
      consumes: route.upload.types,
      body: z.string().meta({ format: 'binary' }),
    }),
    response: { [status]: route.response ?? z.unknown(), default: errorSchema },
  };
};

const readParams = (request: FastifyRequest): Record<string, string> => {
  const params: Record<string, string> = {};
  for (const [name, value] of Object.entries(request.params as object)) {
    const id = idField.safeParse(value);
    if (!id.success) throw notFound('Record');
    params[name] = id.data;
  }
  return params;
};

const readBody = ({ body: schema, upload }: Route, { body, headers }: FastifyRequest): unknown => {
  const type = headers['content-type']?.split(';')[0]?.trim().toLowerCase();
  if (upload) {
    if (type && upload.types.includes(type) && Buffer.isBuffer(body)) return body;
    throw new AppError('invalid', `Send the file as ${upload.types.join(' or ')}`);
  }
  if (!schema) return undefined;
  const text = Buffer.isBuffer(body) ? body.toString() : '';
  // A web page on another site can post other types without the browser asking first.
  if (text && type !== 'application/json') {
    throw new AppError('invalid', 'Send the request as application/json');
  }
  const value = parseJson(text);
  const parsed = parseInput(schema, value);
  assertStorable(value);
  return parsed;
};

const readInput = (route: Route, request: FastifyRequest, reply: FastifyReply): never => {
  const query = route.query && parseInput(route.query, request.query);
  assertStorable(query);
  return {
    params: readParams(request),
    body: readBody(route, request),
    query,
    headers: request.headers,
    address: request.ip,
    reply,
  } as never;
};

const bearerToken = ({ headers }: FastifyRequest): string | undefined =>
  /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];

/** Input is read only once the caller is known, so that a stranger learns nothing from it. */
export const registerRoute = (app: FastifyInstance, platform: Platform, route: Route): void => {
  app.route({
    method: route.method,
    url: route.path,
    schema: describe(route),
    bodyLimit: route.upload?.maxBytes,
    handler: async (request, reply) => {
      const pass = { token: bearerToken(request), access: route.access };
      const handle = async (context: unknown): Promise<unknown> =>
        route.handler(context as never, readInput(route, request, reply));
      const guard = async (scope: Scope): Promise<unknown> => route.guard?.(scope, request.headers);
      reply.code(route.status ?? 200).header('cache-control', 'no-store');
      const answer = route.stepwise
        ? await handle(await createVisit(platform, pass, guard))
        : await runScoped(platform, pass, (scope) => guard(scope).then(() => handle(scope)));
      return answer === undefined && reply.statusCode === 200
        ? reply.code(204).send()
        : reply.send(answer);
    },
  });
};
