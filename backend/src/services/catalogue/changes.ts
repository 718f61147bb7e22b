import { AppError } from '@billiard-club/core';

import { getRecord, NOUNS } from '../../repositories/catalogue-records';
import type { CatalogueKind, CatalogueRecords } from '../../repositories/catalogue-records';
import { writeLog } from '../../repositories/log-writer';
import type { Scope } from '../../security/scope';

const VERBS = { create: 'Added', update: 'Changed', delete: 'Deleted' } as const;
const NAMES_SHOWN = 5;

/** Logs a change and tells the devices. */
export const announce = (
  scope: Scope,
  kind: CatalogueKind,
  verb: keyof typeof VERBS,
  { id, name, branchId }: { id: string; name: string; branchId?: string },
): void => {
  writeLog(scope, {
    branchId: branchId ?? null,
    action: `${NOUNS[kind]}.${verb}`,
    targetId: id,
    summary: `${VERBS[verb]} ${NOUNS[kind]} ${name}`,
  });
  scope.notify('catalogue', branchId);
  if (kind === 'tables' || kind === 'products') scope.notify('floor', branchId);
};

export const announceSaved = async <Kind extends CatalogueKind>(
  scope: Scope,
  kind: Kind,
  verb: 'create' | 'update',
  id: string,
): Promise<CatalogueRecords[Kind]> => {
  const record = await getRecord(scope.db, kind, id);
  announce(scope, kind, verb, record);
  return record;
};

export const assertUnused = (name: string, users: { name: string }[], advice: string): void => {
  if (users.length === 0) return;
  const shown = users.slice(0, NAMES_SHOWN).map((user) => user.name);
  const more = users.length > NAMES_SHOWN ? ` and ${users.length - NAMES_SHOWN} more` : '';
  throw new AppError('in_use', `${name} is used by ${shown.join(', ')}${more}. ${advice}`);
};
