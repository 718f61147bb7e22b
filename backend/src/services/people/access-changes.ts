import { AppError, PERMISSION_LABELS } from '@billiard-club/core';
import type { Permission } from '@billiard-club/core';

import { writeLog } from '../../repositories/log-writer';
import type { Scope } from '../../security/scope';

/** Nobody may grant, or take away, more than they have. */
export const assertHolds = ({ caller }: Scope, permissions: readonly Permission[]): void => {
  const lacking = permissions.find((permission) => !caller.permissions.includes(permission));
  if (!lacking) return;
  const message = `That role has "${PERMISSION_LABELS[lacking]}", which you do not have yourself`;
  throw new AppError('forbidden', message);
};

export const announceAccess = (
  scope: Scope,
  targetId: string,
  action: string,
  summary: string,
): void => {
  writeLog(scope, { branchId: null, action, targetId, summary });
  scope.notify('access');
};
