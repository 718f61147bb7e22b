import type { Member, MemberBrief, MemberCreate, Page } from '@billiard-club/core';

import { api } from '@/api/client';

export const findMembers = async (search: string): Promise<MemberBrief[]> =>
  (await api.get<Page<Member>>('/members', { search, limit: 20 })).items;

export const postMember = (member: MemberCreate): Promise<Member> =>
  api.post<Member>('/members', member);
