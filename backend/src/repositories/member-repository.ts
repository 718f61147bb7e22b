import { searchKey } from '@billiard-club/core';
import type { Member, MemberBrief, Page, PageQuery } from '@billiard-club/core';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';

import type { Db } from '../db/transaction';
import { readPage } from './paging';

const RECENT_MEMBERS = 500;
const BRIEF = ['id', 'name', 'phone', 'tierId', 'status'] as const;
const FULL = [
  ...BRIEF,
  'orgId',
  'email',
  'photoPath',
  'notes',
  'balance',
  'creditLimit',
  'joinedAt',
] as const;

/** Every word of a name in any order, or part of a phone number in any spelling. */
const matches = (search: string): RawBuilder<boolean> => {
  const key = searchKey(search);
  const byName = sql<boolean>`not exists (
    select from unnest(${key.split(' ')}::text[]) word where strpos(search_key, word) = 0)`;
  // Stored numbers have neither the trunk zero nor the 00 that people dial.
  const digits = key.replace('(0)', '').replace(/[\s()+.-]/g, '');
  if (!/^\d+$/.test(digits)) return byName;
  const part = digits.replace(/^0{1,2}/, '');
  return sql<boolean>`(${byName} or strpos(phone, ${part}) > 0)`;
};

export const listMembers = (
  db: Db,
  { search, ...page }: PageQuery & { search?: string },
): Promise<Page<Member>> => {
  const members = db.selectFrom('members').select(FULL).where('erasedAt', 'is', null);
  return readPage(search ? members.where(matches(search)) : members, page, {
    by: ['searchKey', 'id'],
  });
};

export const listRecentMembers = (db: Db): Promise<MemberBrief[]> =>
  db
    .selectFrom('members')
    .select(BRIEF)
    .where('erasedAt', 'is', null)
    .orderBy('lastActiveAt', 'desc')
    .limit(RECENT_MEMBERS)
    .execute();

export const findMember = (db: Db, id: string): Promise<Member | undefined> =>
  db
    .selectFrom('members')
    .select(FULL)
    .where('id', '=', id)
    .where('erasedAt', 'is', null)
    .executeTakeFirst();
