/** What may leave the server of a staff row, which also holds an invitation's secret. */
export const STAFF_COLUMNS = [
  'id',
  'orgId',
  'userId',
  'name',
  'email',
  'phone',
  'roleId',
  'branchIds',
  'status',
] as const;
