import {
  notFound,
  type Branch,
  type ChangePassword,
  type Member,
  type Page,
  type Role,
  type Staff,
  type StaffInvite,
} from '@billiard-club/core';

import { api } from '@/api/client';
import { fetchAllPages } from '@/api/paging';

export interface PeopleRecords {
  members: Member;
  staff: Staff;
  roles: Role;
  branches: Branch;
}
export type Kind = keyof PeopleRecords;

export const fetchList = <Name extends Kind>(kind: Name): Promise<PeopleRecords[Name][]> =>
  fetchAllPages(`/${kind}`);

/** Only members are too many to find in their list. */
export const fetchOne = async <Name extends Kind>(
  kind: Name,
  id: string,
): Promise<PeopleRecords[Name]> => {
  if (kind === 'members') return api.get(`/members/${id}`);
  const found = (await fetchList(kind)).find((record) => record.id === id);
  if (!found) throw notFound('Record');
  return found;
};

export const fetchMembers = (search: string, cursor?: string): Promise<Page<Member>> =>
  api.get('/members', { search: search || undefined, cursor });

export const saveOne = <Name extends Kind>(
  kind: Name,
  id: string | undefined,
  body: object,
): Promise<PeopleRecords[Name]> =>
  id ? api.patch(`/${kind}/${id}`, body) : api.post(`/${kind}`, body);

export const postInvite = (body: StaffInvite): Promise<{ inviteCode: string }> =>
  api.post('/staff/invite', body);

export const issueResetCode = (staffId: string): Promise<{ resetCode: string }> =>
  api.post(`/staff/${staffId}/reset-code`, {});

export const changePassword = (body: ChangePassword): Promise<void> =>
  api.post('/auth/password', body);
