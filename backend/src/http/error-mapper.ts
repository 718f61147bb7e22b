import { AppError } from '@billiard-club/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';
import * as z from 'zod';

import { DatabaseUnavailableError } from '../db/faults';
import { describeFault } from '../fault-log';
import { constraintError } from './constraint-errors';
import { invalidInput } from './input';

const RETRY_UNAVAILABLE_SECONDS = 2;

const fromDatabase = (error: pg.DatabaseError, request: FastifyRequest): AppError | undefined => {
  const { code = '' } = error;
  if (code === '42501') return new AppError('forbidden', 'You do not have access to this');
  if (code === '22003') return new AppError('invalid', 'A number is past its limit');
  if (code.startsWith('22')) return new AppError('invalid', 'A value cannot be stored');
  return constraintError(error, request.method === 'DELETE');
};

const fromFastify = (error: FastifyError, request: FastifyRequest): AppError | undefined => {
  if (error.statusCode === 413) {
    const kilobytes = request.routeOptions.bodyLimit / 1024;
    const limit = kilobytes < 1024 ? `${kilobytes} kB` : `${kilobytes / 1024} MB`;
    return new AppError('too_large', `This is larger than the limit of ${limit}`);
  }
  const isClientFault = error.statusCode !== undefined && error.statusCode < 500;
  return isClientFault ? new AppError('invalid', 'The request is malformed') : undefined;
};

const toAppError = (error: unknown, request: FastifyRequest): AppError | undefined => {
  if (error instanceof AppError) return error;
  if (error instanceof z.ZodError) return invalidInput(error);
  if (error instanceof pg.DatabaseError) return fromDatabase(error, request);
  if (error instanceof DatabaseUnavailableError) {
    return new AppError('unavailable', 'The server cannot use its database just now. Try again.', {
      retryAfterSeconds: RETRY_UNAVAILABLE_SECONDS,
    });
  }
  return error instanceof Error ? fromFastify(error as FastifyError, request) : undefined;
};

export const sendError = (error: unknown, request: FastifyRequest, reply: FastifyReply): void => {
  const refusal =
    toAppError(error, request) ?? new AppError('internal', 'Something went wrong on the server');
  if (refusal.status >= 500) {
    request.log.error({ route: request.routeOptions.url, fault: describeFault(error) }, 'Failed');
  }
  const retryAfterSeconds = refusal.details?.retryAfterSeconds;
  if (retryAfterSeconds) reply.header('retry-after', String(retryAfterSeconds));
  reply.removeHeader('content-disposition').header('cache-control', 'no-store');
  void reply.code(refusal.status).type('application/json').send(refusal.toJSON());
};
