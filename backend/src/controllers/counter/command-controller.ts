import {
  billedSessionSchema,
  cashUpSchema,
  COMMAND_ROUTES,
  COMMAND_RULES,
  COMMAND_SCHEMAS,
  productSchema,
  saleSchema,
  tableSchema,
} from '@billiard-club/core';
import type { Command, CommandType } from '@billiard-club/core';
import * as z from 'zod';

import { route } from '../../http/route';
import type { Route } from '../../http/route';
import type { Scope } from '../../security/scope';
import { answerPayAhead, answerPlay, answerSale } from '../../services/counter-answers';
import { bookCommand } from '../../services/counter-service';
import type { Booked } from '../../services/counter-service';
import { showCashUp, showProduct, showTable } from '../../services/floor-service';

interface Answer {
  response?: z.ZodType;
  status?: 201 | 204;
  read?: (scope: Scope, booked: Booked, targetId?: string) => Promise<unknown>;
}

const playSchema = z.object({ session: billedSessionSchema, table: tableSchema });
const PLAY: Answer = { response: playSchema, read: answerPlay };
const SALE: Answer = { response: saleSchema, status: 201, read: answerSale };
const NOTHING: Answer = { status: 204 };

const stored = (
  response: z.ZodType,
  show: (scope: Scope, id: string) => Promise<unknown>,
): Answer => ({
  response,
  read: (scope, { resultId }) => show(scope, resultId),
});

const COMMANDS: Record<CommandType, [summary: string, answer: Answer]> = {
  start: ['Start a session', { ...PLAY, status: 201 }],
  pause: ['Pause a session', PLAY],
  resume: ['Resume a session', PLAY],
  stop: ['Stop a session, leaving its bill unpaid', PLAY],
  reopen: ['Undo a stop', PLAY],
  void: ['Void a session', PLAY],
  transfer: ['Move a session to another table', PLAY],
  correct: ["Correct a session's start or stop", PLAY],
  items: ['Add or remove items', PLAY],
  frames: ['Count frames', PLAY],
  customer: ['Change the member, guest or players', PLAY],
  package: ['Change the package', PLAY],
  payAhead: ['Pay ahead', { response: z.union([playSchema, saleSchema]), read: answerPayAhead }],
  tableState: ['Reserve, free or close a table', stored(tableSchema, showTable)],
  sale: ['Take payment for a bill or a walk-in sale', SALE],
  refund: ['Refund a sale, whole or in part', SALE],
  account: ["Top up or repay a member's account", SALE],
  stock: ['Record a delivery, a count or a write-off', stored(productSchema, showProduct)],
  drawer: ['Record the float, or cash paid in or out', NOTHING],
  cashUp: ['Store a cash-up', { ...stored(cashUpSchema, showCashUp), status: 201 }],
  discard: ['Give up refused offline writes', NOTHING],
};

export const commandRoutes: Route[] = (Object.keys(COMMANDS) as CommandType[]).map((type) => {
  const [summary, { response, status, read }] = COMMANDS[type];
  const path: string = COMMAND_ROUTES[type];
  const body: z.ZodType = COMMAND_SCHEMAS[type];
  const access = COMMAND_RULES[type].permissions;
  return route(
    { method: 'POST', path, summary, access, body, response, status },
    async (scope, input) => {
      const targetId = (input.params as { id?: string }).id?.toLowerCase();
      const booked = await bookCommand(scope, { type, targetId, body: input.body } as Command);
      return read?.(scope, booked, targetId);
    },
  );
});
