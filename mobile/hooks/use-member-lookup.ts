import {
  byId,
  matchesSearch,
  phoneSearchDigits,
  type MemberBrief,
  type MemberCreate,
} from '@billiard-club/core';
import { useQuery } from '@tanstack/react-query';

import { findMembers, postMember } from '@/api/member-lookup';
import { useCounter } from '@/hooks/use-counter';
import { useIsOffline } from '@/stores/connection';

const SHOWN_MEMBERS = 20;

const brief = ({ id, name, phone, tierId, status }: MemberBrief): MemberBrief => ({
  id,
  name,
  phone,
  tierId,
  status,
});

export const registerMember = async (member: MemberCreate): Promise<MemberBrief> =>
  brief(await postMember(member));

/** The members that this device knows at once, and then the server's answer. */
export const useMemberLookup = (
  typed: string,
): { members: MemberBrief[]; searching: boolean; failed: boolean } => {
  const search = typed.trim();
  const known = useCounter((view) => view?.members) ?? [];
  const offline = useIsOffline();
  const query = useQuery({
    queryKey: ['members', 'lookup', search],
    queryFn: () => findMembers(search),
    enabled: !offline,
    staleTime: 0,
  });
  const digits = phoneSearchDigits(search);
  const found = (query.data ?? []).map(brief);
  const cached = known
    .filter(({ name, phone }) => (digits ? phone.includes(digits) : matchesSearch(name, search)))
    .map((member) => byId(found, member.id) ?? member);
  return {
    members: [...cached, ...found.filter(({ id }) => !byId(cached, id))].slice(0, SHOWN_MEMBERS),
    searching: query.isFetching,
    failed: offline || query.isError,
  };
};
