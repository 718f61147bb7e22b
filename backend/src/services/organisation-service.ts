import { invalidField, notFound } from '@billiard-club/core';
import type {
  Branch,
  Me,
  Organisation,
  OrganisationCreate,
  OrganisationUpdate,
  Page,
} from '@billiard-club/core';

import { writeLog } from '../repositories/log-writer';
import * as organisations from '../repositories/organisation-repository';
import { requireAllBranches, requireOwner } from '../security/access';
import type { Account } from '../security/caller';
import { foundClub } from '../security/found-club';
import type { Scope, Visit } from '../security/scope';
import { listLocales } from './locale-service';

const assertKnownCountry = (country: string | null | undefined): void => {
  if (!country || listLocales().countries.some(({ code }) => code === country)) return;
  throw invalidField('country', 'Unknown country; use a code such as GB');
};

export const describeCaller = async ({ db, caller }: Scope<Account>): Promise<Me> => {
  const { userId, isOwner, hasAllBranches, permissions, branchIds } = caller;
  const [user, organisation, staff, branches] = await Promise.all([
    organisations.findOwnUser(db),
    organisations.findOrganisation(db),
    organisations.findStaffOfUser(db, userId),
    organisations.listOpenBranches(db),
  ]);
  return {
    userId,
    name: staff?.name ?? user.name,
    email: user.email,
    invited: user.invited && !staff,
    organisation: organisation ?? null,
    staff: staff ? { ...staff, branchIds } : null,
    isOwner,
    hasAllBranches,
    permissions,
    branches,
  };
};

export const createOrganisation = async (
  visit: Visit<Account>,
  club: OrganisationCreate,
): Promise<{ organisation: Organisation; branch: Branch }> => {
  if (!listLocales().currencies.some(({ code }) => code === club.currency)) {
    throw invalidField('currency', 'Unknown currency; use a code such as GBP');
  }
  assertKnownCountry(club.country);
  await foundClub(visit, club);
  const { organisation, branches } = await visit.run(describeCaller);
  if (!organisation || !branches[0]) throw notFound('Club');
  return { organisation, branch: branches[0] };
};

export const listOrganisations = async ({ db }: Scope<Account>): Promise<Page<Organisation>> => {
  const organisation = await organisations.findOrganisation(db);
  return { items: organisation ? [organisation] : [], nextCursor: null };
};

export const getOrganisation = async ({ db }: Scope, id: string): Promise<Organisation> => {
  const organisation = await organisations.findOrganisation(db);
  if (organisation?.id !== id) throw notFound('Club');
  return organisation;
};

/** The credit limit is a price; the rest is the owner's to change. */
export const updateOrganisation = async (
  scope: Scope,
  id: string,
  changes: OrganisationUpdate,
): Promise<Organisation> => {
  if (id !== scope.caller.orgId) throw notFound('Club');
  const fields = Object.keys(changes);
  if (fields.some((field) => field !== 'creditLimit')) requireOwner(scope);
  requireAllBranches(scope);
  assertKnownCountry(changes.country);
  if (fields.length > 0) {
    await organisations.updateOrganisation(scope.db, changes);
    writeLog(scope, {
      branchId: null,
      action: 'organisation.update',
      targetId: id,
      summary: "Changed the club's settings",
    });
    scope.notify('access');
  }
  return getOrganisation(scope, id);
};
