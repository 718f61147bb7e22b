import { TILL_PERMISSIONS } from '@billiard-club/core';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import type { ComponentType } from 'react';

import { lazyComponent } from '@/components/ui/lazy';
import type { Access } from '@/lib/access';
import type { Area, StackScreen } from '@/navigation/area';

import { BranchSwitcher } from './branch-switcher';

type Edited = { id?: string } | undefined;

export type PeopleParams = {
  Member: { id: string };
  MemberForm: Edited;
  Staff: undefined;
  StaffForm: Edited;
  Roles: undefined;
  RoleForm: Edited;
  Branches: undefined;
  BranchForm: Edited;
  ChangePassword: undefined;
};

const load = (name: keyof PeopleParams | 'Members'): ReturnType<typeof lazyComponent<object>> =>
  lazyComponent<object>(async () => (await import('./screens')).SCREENS[name] as ComponentType);

const screen = (name: keyof PeopleParams, path: string, permission?: Access): StackScreen => ({
  name,
  path,
  permission,
  component: load(name),
});

const OWNER: Access = (me) => me.isOwner;
const MEMBERS: Access = ['members.edit', ...TILL_PERMISSIONS];
const ROLES: Access = (me) => me.hasAllBranches && me.permissions.includes('staff.edit');

export const peopleArea: Area = {
  tab: { name: 'Members', component: load('Members'), permission: MEMBERS },
  branchSwitcher: BranchSwitcher,
  screens: [
    screen('Member', 'members/:id', MEMBERS),
    screen('MemberForm', 'member-form', 'members.edit'),
    screen('Staff', 'staff', 'staff.edit'),
    screen('StaffForm', 'staff-form', 'staff.edit'),
    screen('Roles', 'roles', ROLES),
    screen('RoleForm', 'role-form', ROLES),
    screen('Branches', 'branches', OWNER),
    screen('BranchForm', 'branch-form', OWNER),
    screen('ChangePassword', 'change-password'),
  ],
  settings: [
    { group: 'People', title: 'Staff', icon: Users, screen: 'Staff' },
    { group: 'People', title: 'Roles', icon: ShieldCheck, screen: 'Roles' },
    { group: 'Club', title: 'Branches', icon: Store, screen: 'Branches' },
    { group: 'Account', title: 'Change password', icon: KeyRound, screen: 'ChangePassword' },
  ],
};
