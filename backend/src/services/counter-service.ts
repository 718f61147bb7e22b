import { createHash, randomUUID } from 'node:crypto';

import { AppError, COMMAND_RULES, decide, notFound } from '@billiard-club/core';
import type { Command, CounterState, Outcome } from '@billiard-club/core';

import { needOf } from '../repositories/counter-need';
import { loadCounter, saveOutcome } from '../repositories/counter-repository';
import { requireBranch, requirePermission } from '../security/access';
import type { Scope } from '../security/scope';

export interface Booked {
  resultId: string;
  /** Absent on a replay, which changes nothing. */
  fresh?: { state: CounterState; outcome: Outcome };
}

/** How a command was sent may change between tries; what it says may not. */
const hashContent = ({ type, targetId, body }: Command): string => {
  const revisions = Object.entries(body.revisions ?? {}).sort();
  const content = { ...body, revisions, queued: undefined, resolution: undefined };
  return createHash('sha256')
    .update(JSON.stringify([type, targetId, content]))
    .digest('base64url');
};

/** The one path for counter writes: branch access, replay check, the rule, its effects, the log. */
export const bookCommand = async (scope: Scope, command: Command): Promise<Booked> => {
  const { caller } = scope;
  const { clientId, authorId = caller.staffId, reason } = command.body;
  const isOwnWork = authorId === caller.staffId;
  const need = { ...needOf(command), authorId: isOwnWork ? undefined : authorId };
  if (need.branchId) requireBranch(scope, need.branchId);
  const loaded = await loadCounter(scope, need);
  if (!loaded) throw notFound(need.sessionId ? 'Session' : 'Record');

  // Before the version check, so that a resent success is never a conflict.
  const contentHash = hashContent(command);
  if ('replay' in loaded) {
    if (loaded.replay.contentHash === contentHash) return { resultId: loaded.replay.resultId };
    throw new AppError('client_id_reused', 'This clientId was already used for something else');
  }

  if (!isOwnWork) requirePermission(scope, 'sessions.void');
  const author = isOwnWork ? caller : loaded.author;
  if (!author) throw notFound('Author');
  const { state } = loaded;
  const actor = { staffId: author.staffId, name: author.name, permissions: caller.permissions };
  const now = scope.now.toISOString();
  const outcome = decide(state, command, { actor, now, newId: randomUUID });
  saveOutcome(scope, state, outcome, {
    clientId,
    contentHash,
    staffId: author.staffId,
    sentById: isOwnWork ? null : caller.staffId,
    action: COMMAND_RULES[command.type].action,
    reason: reason || null,
  });
  scope.notify('floor', state.branch.id);
  return { resultId: outcome.resultId, fresh: { state, outcome } };
};
