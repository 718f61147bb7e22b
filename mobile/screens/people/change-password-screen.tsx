import { changePasswordSchema } from '@billiard-club/core';
import type { ReactElement } from 'react';

import { SubmitButton } from '@/components/form/submit-button';
import { TextField } from '@/components/form/text-field';
import { Screen } from '@/components/screen';
import { toast } from '@/components/ui/toast';
import { changePassword } from '@/hooks/people-records';
import { useAppForm } from '@/hooks/use-app-form';
import type { RouteProps } from '@/navigation/params';

export const ChangePasswordScreen = ({
  navigation,
}: RouteProps<'ChangePassword'>): ReactElement => {
  const form = useAppForm({
    schema: changePasswordSchema,
    defaultValues: { password: '', newPassword: '' },
    errorFields: { wrong_password: 'password' },
    onSubmit: async (values) => {
      await changePassword(values);
      toast.success('Password changed');
      navigation.goBack();
    },
  });
  return (
    <Screen title="Change password" footer={<SubmitButton form={form} label="Change password" />}>
      <TextField form={form} name="password" label="Current password" kind="password" />
      <TextField
        form={form}
        name="newPassword"
        label="New password"
        kind="new-password"
        hint="Your other devices will be signed out"
      />
    </Screen>
  );
};
