import * as z from 'zod';

import { PERMISSIONS } from '../permissions';
import { emailField, idField, nameField, stored, textField } from './fields';

export const statusField = z.enum(['active', 'suspended']);
export const permissionsField = z.array(z.enum(PERMISSIONS)).max(PERMISSIONS.length);

export const roleSchema = z.object({
  id: stored.id,
  orgId: stored.id,
  name: z.string(),
  permissions: permissionsField,
});

const roleFields = z.object({ name: nameField, permissions: permissionsField });
export const roleCreateSchema = roleFields.extend({ id: idField.optional() });
export const roleUpdateSchema = roleFields.partial();

export const staffSchema = z.object({
  id: stored.id,
  orgId: stored.id,
  /** Null until the invitation is accepted. */
  userId: stored.id.nullable(),
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  roleId: stored.id,
  branchIds: z.array(stored.id),
  status: statusField,
});

const staffFields = z.object({
  name: nameField,
  phone: textField('Phone', 40).nullish(),
  roleId: idField,
  branchIds: z.array(idField).min(1, 'Choose at least one branch').max(200),
});

export const staffInviteSchema = staffFields.extend({ id: idField.optional(), email: emailField });
export const staffUpdateSchema = staffFields.extend({ status: statusField }).partial();

export type Role = z.output<typeof roleSchema>;
export type RoleCreate = z.output<typeof roleCreateSchema>;
export type RoleUpdate = z.output<typeof roleUpdateSchema>;
export type Staff = z.output<typeof staffSchema>;
export type StaffInvite = z.output<typeof staffInviteSchema>;
export type StaffUpdate = z.output<typeof staffUpdateSchema>;
