import type { Member, StaffInvite } from '@billiard-club/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  fetchList,
  fetchMembers,
  fetchOne,
  postInvite,
  saveOne,
  type Kind,
  type PeopleRecords,
} from '@/api/people-api';
import { queryClient } from '@/api/query-client';
import { refreshCounter } from '@/hooks/use-counter';
import { usePagedList, type PagedQuery } from '@/hooks/use-paged-list';
import { refreshMe } from '@/stores/sign-in-store';

export { changePassword, issueResetCode } from '@/api/people-api';
export type { Kind, PeopleRecords };

const QUERY_KEY = 'people';

export const usePeopleList = <Name extends Kind>(
  kind: Name,
): UseQueryResult<PeopleRecords[Name][]> =>
  useQuery({ queryKey: [QUERY_KEY, kind], queryFn: () => fetchList(kind) });

/** Not kept once its screen closes, so a form never opens on an old copy. */
export const usePeopleRecord = <Name extends Kind>(
  kind: Name,
  id: string | undefined,
): UseQueryResult<PeopleRecords[Name]> =>
  useQuery({
    queryKey: [QUERY_KEY, kind, 'one', id],
    queryFn: () => fetchOne(kind, id ?? ''),
    enabled: !!id,
    gcTime: 0,
  });

export const useMemberList = (search: string): PagedQuery<Member> =>
  usePagedList({
    queryKey: [QUERY_KEY, 'members', 'search', search],
    fetchPage: (cursor) => fetchMembers(search, cursor),
  });

export const refreshPeople = (): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: [QUERY_KEY] });

/** Creates the record when there is no `id`. */
export const savePeopleRecord = async <Name extends Kind>(
  kind: Name,
  id: string | undefined,
  body: object,
): Promise<PeopleRecords[Name]> => {
  const saved = await saveOne(kind, id, body);
  await Promise.allSettled([refreshPeople(), kind === 'members' ? refreshCounter() : refreshMe()]);
  return saved;
};

/** Resolves to the invitation's code. */
export const inviteStaff = async (body: StaffInvite): Promise<string> => {
  const { inviteCode } = await postInvite(body);
  void refreshPeople();
  return inviteCode;
};
