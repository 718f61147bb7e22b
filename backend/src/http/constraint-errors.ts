import { AppError } from '@billiard-club/core';
import type { ErrorCode } from '@billiard-club/core';
import type pg from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';

type Refusal = [code: ErrorCode, message: string, field?: string];

const ID_TAKEN: Refusal = ['id_taken', 'A record with this id already exists', 'id'];
const HAS_CLUB: Refusal = ['wrong_state', 'You already belong to a club'];

const REFUSALS: Record<string, Refusal> = {
  users_email_key: ['email_taken', 'An account with this e-mail already exists', 'email'],
  staff_email_key: ['email_taken', 'Someone on the staff already has this e-mail', 'email'],
  staff_user_key: HAS_CLUB,
  organisations_owner_key: HAS_CLUB,
  members_phone_key: ['phone_taken', 'Another member has this phone number', 'phone'],
  commands_client_id_key: ['client_id_reused', 'This clientId was used for something else'],
  sessions_one_open_key: ['table_in_use', 'Table already in use'],
  sales_one_per_session_key: ['already_paid', 'This bill is already paid'],
  tables_rate_fkey: ['invalid', 'Choose a rate of this branch', 'rateId'],
  members_tier_fkey: ['invalid', 'Choose a tier that exists', 'tierId'],
  staff_role_fkey: ['invalid', 'Choose a role that exists', 'roleId'],
};

/** For a delete that other records stand in the way of. */
const STILL_NEEDED: Record<string, Refusal> = {
  sessions_table_fkey: ['table_has_sessions', 'This table has past sessions. Archive it instead.'],
  staff_role_fkey: ['in_use', 'Staff still have this role. Give them another first.'],
};

const findRefusal = (error: pg.DatabaseError, isDelete: boolean): Refusal | undefined => {
  const { code, constraint = '' } = error;
  if (code === FOREIGN_KEY_VIOLATION && isDelete) {
    return STILL_NEEDED[constraint] ?? ['in_use', 'This is still in use, so it cannot be deleted'];
  }
  if (REFUSALS[constraint]) return REFUSALS[constraint];
  if (code === FOREIGN_KEY_VIOLATION) return ['invalid', 'This names a record that does not exist'];
  return /_(pkey|id_key)$/.test(constraint) ? ID_TAKEN : undefined;
};

/** Constraints hold the invariants when two requests race; this words their refusals. */
export const constraintError = (
  error: pg.DatabaseError,
  isDelete: boolean,
): AppError | undefined => {
  const refusal = findRefusal(error, isDelete);
  if (!refusal) return undefined;
  const [code, message, field] = refusal;
  return new AppError(code, message, field ? { [field]: message } : undefined);
};
