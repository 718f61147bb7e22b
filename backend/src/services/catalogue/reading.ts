import type { Page, PageQuery } from '@billiard-club/core';

import { listRecords } from '../../repositories/catalogue-records';
import type { CatalogueKind } from '../../repositories/catalogue-records';
import { requireBranch } from '../../security/access';
import type { Scope } from '../../security/scope';

export { getRecord, NOUNS } from '../../repositories/catalogue-records';
export type { CatalogueKind };

export const listCatalogue = (
  scope: Scope,
  kind: CatalogueKind,
  page: PageQuery & { branchId?: string },
): Promise<Page<unknown>> => {
  if (page.branchId) requireBranch(scope, page.branchId);
  return listRecords(scope.db, kind, page);
};
