import { AppError } from './errors';

export const PERMISSIONS = [
  'sessions.run',
  'sessions.void',
  'retail.sell',
  'members.edit',
  'pricing.edit',
  'tables.edit',
  'staff.edit',
  'reports.view',
  'stock.edit',
] as const;

export type Permission = (typeof PERMISSIONS)[number];

export const PERMISSION_LABELS: Record<Permission, string> = {
  'sessions.run': 'Run tables',
  'sessions.void': 'Void, refund and discount',
  'retail.sell': 'Sell products',
  'members.edit': 'Edit members',
  'pricing.edit': 'Edit pricing',
  'tables.edit': 'Edit tables',
  'staff.edit': 'Edit staff and roles',
  'reports.view': 'View reports',
  'stock.edit': 'Edit products and stock',
};

/** Either of these puts a person at the till: receipts, member accounts and the drawer. */
export const TILL_PERMISSIONS = ['sessions.run', 'retail.sell'] as const satisfies Permission[];

/** The roles that a new club starts with. */
export const STARTING_ROLES: Record<'Owner' | 'Manager' | 'Cashier', readonly Permission[]> = {
  Owner: PERMISSIONS,
  Manager: PERMISSIONS.filter((permission) => permission !== 'staff.edit'),
  Cashier: ['sessions.run', 'retail.sell', 'members.edit'],
};

export const hasAnyPermission = (
  held: readonly Permission[],
  wanted: readonly Permission[],
): boolean => wanted.some((permission) => held.includes(permission));

export const assertAnyPermission = (
  held: readonly Permission[],
  wanted: readonly Permission[],
): void => {
  if (hasAnyPermission(held, wanted)) return;
  const names = wanted.map((permission) => `"${PERMISSION_LABELS[permission]}"`).join(' or ');
  throw new AppError('forbidden', `This needs the ${names} permission`);
};
