import { resetPasswordSchema } from '@billiard-club/core';
import type { ReactElement } from 'react';

import { CodeField } from '@/components/form/code-field';
import { SubmitButton } from '@/components/form/submit-button';
import { TextField } from '@/components/form/text-field';
import { Screen } from '@/components/screen';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { useAppForm } from '@/hooks/use-app-form';
import { resetPassword } from '@/hooks/account-actions';
import { useServerField } from '@/screens/auth/use-server-field';

export const ResetPasswordScreen = (): ReactElement => {
  const server = useServerField();
  const form = useAppForm({
    schema: resetPasswordSchema,
    defaultValues: { email: '', resetCode: '', newPassword: '' },
    errorFields: { wrong_code: 'resetCode' },
    onSubmit: async (values) => {
      server.apply();
      await resetPassword(values);
      toast.success('Password changed');
    },
  });

  return (
    <Screen title="Forgot password" footer={<SubmitButton form={form} label="Change password" />}>
      <Text className="text-muted-foreground">
        Ask the club&apos;s owner for a reset code. An owner resets their own password on the
        computer that runs the server.
      </Text>
      <TextField form={form} name="email" label="E-mail" kind="email" autoComplete="username" />
      <CodeField form={form} name="resetCode" label="Reset code" />
      <TextField
        form={form}
        name="newPassword"
        label="New password"
        hint="At least 8 characters."
        kind="new-password"
      />
      {server.field}
    </Screen>
  );
};
