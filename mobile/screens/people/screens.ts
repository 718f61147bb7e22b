import { BranchesScreen, BranchFormScreen } from './branch-screens';
import { ChangePasswordScreen } from './change-password-screen';
import { MemberFormScreen } from './member-form-screen';
import { MemberScreen } from './member-screen';
import { MembersScreen } from './members-screen';
import { RoleFormScreen, RolesScreen } from './role-screens';
import { StaffFormScreen, StaffScreen } from './staff-screens';

/** One download, so that what these screens share stays out of the first load. */
export const SCREENS = {
  Members: MembersScreen,
  Member: MemberScreen,
  MemberForm: MemberFormScreen,
  Staff: StaffScreen,
  StaffForm: StaffFormScreen,
  Roles: RolesScreen,
  RoleForm: RoleFormScreen,
  Branches: BranchesScreen,
  BranchForm: BranchFormScreen,
  ChangePassword: ChangePasswordScreen,
};
