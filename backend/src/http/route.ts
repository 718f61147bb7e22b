import type { IncomingHttpHeaders } from 'node:http';

import type { FastifyReply } from 'fastify';
import type * as z from 'zod';

import type { Access, CallerFor } from '../security/access';
import type { Scope, Visit } from '../security/scope';

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

/** Each `:name` in a path is an id. */
type PathIds<Path extends string> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Record<Name, string> & PathIds<Rest>
  : Path extends `${string}:${infer Name}`
    ? Record<Name, string>
    : unknown;

export interface RouteInput<Path extends string, Body, Query> {
  params: PathIds<Path>;
  body: Body;
  query: Query;
  headers: IncomingHttpHeaders;
  /** The caller's network address, for throttles. */
  address: string;
  /** For another status, or headers. Return the answer rather than send it. */
  reply: FastifyReply;
}

interface RouteSpec<Path, Level, Body, Query, Response> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: Path;
  summary: string;
  access: Level;
  /** A further check, such as the report token's, made before any input is read. */
  guard?: (scope: Scope, headers: IncomingHttpHeaders) => Promise<unknown> | void;
  body?: Body;
  query?: Query;
  /** Types the handler and documents the answer, which is sent as it is. */
  response?: Response;
  /** By default 200, or 204 when the handler returns nothing. */
  status?: 200 | 201 | 204;
  /** Takes a file instead of JSON, so `body` is a Buffer. */
  upload?: { types: readonly string[]; maxBytes: number };
}

type Schema = z.ZodType | undefined;
type Answer<Response> = Response extends z.ZodType ? z.output<Response> : unknown;

export interface Route extends RouteSpec<string, Access, Schema, Schema, Schema> {
  stepwise: boolean;
  handler: (context: never, input: never) => unknown;
}

type Contexts<Level extends Access> = {
  scope: Scope<CallerFor<Level>>;
  visit: Visit<CallerFor<Level>>;
};

type RouteBuilder<Context extends 'scope' | 'visit', Levels extends Access> = <
  const Path extends string,
  const Level extends Levels,
  Body extends Schema = undefined,
  Query extends Schema = undefined,
  Response extends Schema = undefined,
>(
  spec: RouteSpec<Path, Level, Body, Query, Response>,
  handler: (
    context: Contexts<Level>[Context],
    input: RouteInput<Path, Body extends z.ZodType ? z.output<Body> : unknown, Parsed<Query>>,
  ) => Promise<NoInfer<Answer<Response>>> | NoInfer<Answer<Response>>,
) => Route;

/** A route that runs in one transaction, as the caller. */
export const route: RouteBuilder<'scope', Exclude<Access, 'public'>> = (spec, handler) => ({
  ...spec,
  stepwise: false,
  handler,
});

/** A route that runs its own short transactions, with slow work such as hashing between them. */
export const stepwiseRoute: RouteBuilder<'visit', Access> = (spec, handler) => ({
  ...spec,
  stepwise: true,
  handler,
});
