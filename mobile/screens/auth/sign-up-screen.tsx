import { signUpSchema } from '@billiard-club/core';
import type { ReactElement } from 'react';

import { SubmitButton } from '@/components/form/submit-button';
import { TextField } from '@/components/form/text-field';
import { Screen } from '@/components/screen';
import { useAppForm } from '@/hooks/use-app-form';
import { signUp } from '@/hooks/account-actions';
import { useServerField } from '@/screens/auth/use-server-field';

export const SignUpScreen = (): ReactElement => {
  const server = useServerField();
  const form = useAppForm({
    schema: signUpSchema,
    defaultValues: { name: '', email: '', password: '' },
    errorFields: { email_taken: 'email' },
    onSubmit: async (values) => {
      server.apply();
      await signUp(values);
    },
  });

  return (
    <Screen title="Create an account" footer={<SubmitButton form={form} label="Create account" />}>
      <TextField
        form={form}
        name="name"
        label="Your name"
        kind="name"
        autoComplete="name"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <TextField
        form={form}
        name="email"
        label="E-mail"
        hint="Joining a club? Use the address that was invited."
        kind="email"
        autoComplete="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField
        form={form}
        name="password"
        label="Password"
        hint="At least 8 characters."
        kind="new-password"
      />
      {server.field}
    </Screen>
  );
};
