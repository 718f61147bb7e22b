import { PERMISSIONS, PERMISSION_LABELS, roleCreateSchema, type Role } from '@billiard-club/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SubmitButton } from '@/components/form/submit-button';
import { TextField } from '@/components/form/text-field';
import { Screen } from '@/components/screen';
import { savePeopleRecord } from '@/hooks/people-records';
import { useAppForm } from '@/hooks/use-app-form';
import type { RouteProps } from '@/navigation/params';

import { ListScreen, Loaded } from './frames';
import { TogglesField } from './toggles-field';

const OPTIONS = PERMISSIONS.map((value) => ({ value, label: PERMISSION_LABELS[value] }));

export const RolesScreen = (): ReactElement => (
  <ListScreen
    kind="roles"
    title="Roles"
    addLabel="Add role"
    form="RoleForm"
    describe={({ permissions }) => `${permissions.length} of ${PERMISSIONS.length} permissions`}
  />
);

const RoleForm = ({ role }: { role: Role | undefined }): ReactElement => {
  const navigation = useNavigation();
  const form = useAppForm({
    schema: roleCreateSchema,
    defaultValues: role ?? { name: '', permissions: [] },
    errorFields: { name_taken: 'name' },
    onSubmit: async ({ id, ...values }) => {
      await savePeopleRecord('roles', id, values);
      navigation.goBack();
    },
  });
  return (
    <Screen title={role?.name ?? 'New role'} footer={<SubmitButton form={form} label="Save" />}>
      <TextField form={form} name="name" label="Name" />
      <TogglesField form={form} name="permissions" label="Permissions" options={OPTIONS} />
    </Screen>
  );
};

export const RoleFormScreen = ({ route }: RouteProps<'RoleForm'>): ReactElement => (
  <Loaded kind="roles" title="Role" id={route.params?.id}>
    {(role) => <RoleForm role={role} />}
  </Loaded>
);
