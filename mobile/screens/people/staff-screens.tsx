import { staffInviteSchema, type Staff } from '@billiard-club/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import * as z from 'zod';

import { ChoiceField } from '@/components/form/choice-fields';
import { SubmitButton } from '@/components/form/submit-button';
import { TextField } from '@/components/form/text-field';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import {
  inviteStaff,
  issueResetCode,
  savePeopleRecord,
  usePeopleList,
} from '@/hooks/people-records';
import { useAppForm } from '@/hooks/use-app-form';
import { useBranch, useMe } from '@/hooks/use-me';
import { errorMessage } from '@/lib/error-message';
import type { RouteProps } from '@/navigation/params';

import { ListScreen, Loaded } from './frames';
import { SuspendButton } from './suspend-button';
import { TogglesField } from './toggles-field';

const describe = ({ status, userId, email }: Staff): string => {
  if (status === 'suspended') return `Suspended · ${email}`;
  return userId ? email : `Invited · ${email}`;
};

export const StaffScreen = (): ReactElement => (
  <ListScreen
    kind="staff"
    title="Staff"
    addLabel="Invite staff"
    form="StaffForm"
    describe={describe}
  />
);

const CodeCard = ({ code, message }: { code: string; message: string }): ReactElement => (
  <Card className="gap-2">
    <Text variant="title" selectable testID="one-time-code" className="text-center tracking-widest">
      {code}
    </Text>
    <Text>{message} The code works once, and is not shown again.</Text>
  </Card>
);

const ResetCode = ({ staffId }: { staffId: string }): ReactElement => {
  const [code, setCode] = useState<string>();
  if (code)
    return (
      <CodeCard code={code} message="They enter this under Forgot password within 24 hours." />
    );
  return (
    <Button
      variant="outline"
      label="Get a password reset code"
      onPress={() =>
        issueResetCode(staffId).then(
          ({ resetCode }) => setCode(resetCode),
          (error) => toast.error(errorMessage(error)),
        )
      }
    />
  );
};

const StaffForm = ({ staff }: { staff: Staff | undefined }): ReactElement => {
  const navigation = useNavigation();
  const me = useMe();
  const branchId = useBranch().id;
  const roles = usePeopleList('roles');
  const [code, setCode] = useState<string>();
  const isSelf = staff?.userId === me.userId;
  const form = useAppForm({
    schema: staffInviteSchema.extend({ roleId: z.string().min(1, 'Choose a role') }),
    defaultValues: staff ?? { name: '', email: '', phone: null, roleId: '', branchIds: [branchId] },
    onSubmit: async ({ id, email, name, phone, ...access }) => {
      if (!id) return setCode(await inviteStaff({ email, name, phone, ...access }));
      await savePeopleRecord('staff', id, { name, phone, ...(!isSelf && access) });
      navigation.goBack();
    },
  });
  if (code) {
    return (
      <Screen
        title="Invitation code"
        footer={<Button label="Done" onPress={() => navigation.goBack()} />}
      >
        <CodeCard
          code={code}
          message={`They create an account as ${form.getValues('email')}, and then enter this.`}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={staff?.name ?? 'Invite staff'}
      subtitle={staff && describe(staff)}
      footer={<SubmitButton form={form} label={staff ? 'Save' : 'Invite'} />}
    >
      <TextField form={form} name="name" label="Name" />
      {!staff && <TextField form={form} name="email" label="E-mail" kind="email" />}
      <TextField form={form} name="phone" label="Phone" kind="phone" nullable hint="Optional" />
      {!isSelf && (
        <>
          <QueryState query={roles}>
            {(all) => (
              <ChoiceField
                form={form}
                name="roleId"
                label="Role"
                options={all.map(({ id, name }) => ({ value: id, label: name }))}
              />
            )}
          </QueryState>
          <TogglesField
            form={form}
            name="branchIds"
            label="Branches"
            options={me.branches.map(({ id, name }) => ({ value: id, label: name }))}
          />
          {me.isOwner && !!staff?.userId && <ResetCode staffId={staff.id} />}
          {staff && <SuspendButton kind="staff" person={staff} />}
        </>
      )}
    </Screen>
  );
};

export const StaffFormScreen = ({ route }: RouteProps<'StaffForm'>): ReactElement => (
  <Loaded kind="staff" title="Staff" id={route.params?.id}>
    {(staff) => <StaffForm staff={staff} />}
  </Loaded>
);
