import { assertAnyPermission, TILL_PERMISSIONS, type Permission } from '../permissions';
import type { Command, CommandType } from '../schemas';
import { creditAccount, payAhead } from './advance-rules';
import { changeCustomer, changeItems, changePackage, countFrames } from './bill-rules';
import { correctTimes } from './correct-times';
import { cashUp, enterInDrawer } from './drawer-rules';
import { pauseOrResume, reopenSession, stopSession, transferSession } from './play-rules';
import { refund } from './refund-rules';
import { sell } from './sale-rules';
import { startSession } from './start-session';
import type { Actor, CounterState, Outcome } from './state';
import { adjustStock } from './stock-rules';
import { changeTableState } from './table-rules';
import { settleTime } from './timing';
import { voidSession } from './void-session';
import { authoriseLowering, flag, type Work } from './work';

interface Rule<Type extends CommandType> {
  /** Its name in the log. */
  action: string;
  /** Any one of these allows it. */
  permissions: readonly Permission[];
  /** Money has changed hands, so it is never refused for its time and can always be recorded. */
  isPayment?: true;
  /** It cannot be queued: the answer must be known before anything is handed over. */
  needsServer?: true;
  apply: (work: Work, command: Command<Type>) => void;
}

const discard = (work: Work, { body }: Command<'discard'>): void => {
  authoriseLowering(work, 'discarded');
  work.outcome.summary = `Discarded: ${body.summary}`;
  work.outcome.amount = body.amount ?? null;
};

const RUN = { permissions: ['sessions.run'] } as const;
const VOID = { permissions: ['sessions.void'] } as const;
const TILL = { permissions: TILL_PERMISSIONS } as const;

export const COMMAND_RULES: { [Type in CommandType]: Rule<Type> } = {
  start: { action: 'session.start', ...RUN, apply: startSession },
  pause: { action: 'session.pause', ...RUN, apply: pauseOrResume },
  resume: { action: 'session.resume', ...RUN, apply: pauseOrResume },
  stop: { action: 'session.stop', ...RUN, apply: stopSession },
  reopen: { action: 'session.reopen', ...RUN, apply: reopenSession },
  void: { action: 'session.void', ...VOID, apply: voidSession },
  transfer: { action: 'session.transfer', ...RUN, apply: transferSession },
  correct: { action: 'session.correct', ...RUN, apply: correctTimes },
  items: { action: 'session.items', ...RUN, apply: changeItems },
  frames: { action: 'session.frames', ...RUN, apply: countFrames },
  customer: { action: 'session.customer', ...RUN, apply: changeCustomer },
  package: { action: 'session.package', ...RUN, apply: changePackage },
  payAhead: { action: 'session.pay_ahead', ...TILL, isPayment: true, apply: payAhead },
  tableState: { action: 'table.state', ...RUN, apply: changeTableState },
  sale: { action: 'sale.create', ...TILL, isPayment: true, apply: sell },
  refund: { action: 'sale.refund', ...VOID, needsServer: true, apply: refund },
  account: { action: 'member.account', ...TILL, isPayment: true, apply: creditAccount },
  stock: { action: 'stock.move', permissions: ['stock.edit'], apply: adjustStock },
  drawer: { action: 'drawer.entry', ...TILL, isPayment: true, apply: enterInDrawer },
  cashUp: { action: 'drawer.cash_up', ...TILL, needsServer: true, apply: cashUp },
  discard: { action: 'queue.discard', ...VOID, needsServer: true, apply: discard },
};

export interface DecisionContext {
  actor: Actor;
  now: string;
  newId: () => string;
}

/**
 * What a command does to the state, or an AppError saying why it cannot. A device calls this to act
 * at once and offline; the server calls it to decide.
 */
export const decide = <Type extends CommandType>(
  state: CounterState,
  command: Command<Type>,
  context: DecisionContext,
): Outcome => {
  const rule: Rule<Type> = COMMAND_RULES[command.type];
  const envelope = command.body;
  assertAnyPermission(context.actor.permissions, rule.permissions);
  const isResent = envelope.resolution !== undefined && !rule.needsServer;
  const work: Work = {
    ...context,
    state,
    envelope,
    isQueued: isResent || (envelope.queued === true && !rule.needsServer),
    isForced: isResent && envelope.resolution === 'record_anyway',
    isTimeLenient: isResent || rule.isPayment === true || rule.needsServer === true,
    outcome: {
      at: context.now,
      resultId: command.targetId ?? state.branch.id,
      tables: [],
      sessions: [],
      products: [],
      movements: [],
      payments: [],
      summary: '',
      amount: null,
      flags: [],
    },
  };
  work.outcome.at = settleTime(work);
  if (isResent) flag(work, work.isForced ? 'recorded_anyway' : 'sent_again');
  rule.apply(work, command);
  return work.outcome;
};
