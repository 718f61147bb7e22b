import { hasAnyPermission, type Me, type Permission } from '@billiard-club/core';

/** A permission, any of several, or a test such as `(me) => me.isOwner`. */
export type Access = Permission | readonly Permission[] | ((me: Me) => boolean);

export const allows = (me: Me, access: Access | undefined): boolean => {
  if (access === undefined) return true;
  if (typeof access === 'function') return access(me);
  return hasAnyPermission(me.permissions, typeof access === 'string' ? [access] : access);
};
