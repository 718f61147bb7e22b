import { AppError, notFound } from '../errors';
import { fromCents, toCents } from '../money/amount';
import type { LedgerEntry, Session } from '../schemas';
import type { CounterMember } from './state';
import { byId, flag, mustFind, priced, refuseUnlessQueued, type Work } from './work';

/** Also marks the member as recently active. */
export const findMember = (work: Work, id: string): CounterMember => {
  const member = mustFind(work.state.members, id, 'Member');
  if (member.erased) refuseUnlessQueued(work, 'suspended_member', notFound('Member'));
  work.outcome.member ??= member;
  return member;
};

export const findActiveMember = (work: Work, id: string): CounterMember => {
  const member = findMember(work, id);
  if (member.status === 'suspended') {
    const refusal = new AppError('member_suspended', `${member.name} is suspended`);
    refuseUnlessQueued(work, 'suspended_member', refusal);
  }
  return member;
};

/** Fixes the member's tier on the session, as it stands now. */
export const withMember = (work: Work, session: Session, memberId: string | null): Session => {
  if (!memberId) return { ...session, memberId: null, memberName: null, tier: null };
  const member = findActiveMember(work, memberId);
  const tier = byId(work.state.tiers, member.tierId);
  return {
    ...session,
    memberId,
    memberName: member.name,
    guestName: null,
    tier: tier?.active ? priced(work, tier) : null,
  };
};

/** Money is taken for the member whom the cashier saw on the bill. */
export const withPayer = (work: Work, session: Session, memberId?: string | null): Session => {
  if (!memberId || memberId === session.memberId) return session;
  if (session.memberId && !work.isQueued) {
    throw new AppError('wrong_state', 'This bill now belongs to another member');
  }
  return withMember(work, session, memberId);
};

export const moveBalance = (work: Work, entry: Omit<LedgerEntry, 'at'>): void => {
  const isCharge = entry.kind === 'charge';
  const member = isCharge
    ? findActiveMember(work, entry.memberId)
    : mustFind(work.state.members, entry.memberId, 'Member');
  work.outcome.ledgerEntry = { ...entry, at: work.outcome.at };
  if (member.balance === undefined) return;
  const change = toCents(entry.amount);
  const balance = toCents(member.balance) + change;
  work.outcome.member = { ...member, balance: fromCents(balance) };
  if (change > 0n || balance >= 0n) return;
  flag(work, 'debt');
  if (member.creditLimit == null || balance >= -toCents(member.creditLimit)) return;
  const spare = toCents(member.balance) + toCents(member.creditLimit);
  const message = `That passes the credit limit: the account can cover ${fromCents(spare > 0n ? spare : 0n)}`;
  refuseUnlessQueued(work, 'over_credit_limit', new AppError('over_credit_limit', message));
};
