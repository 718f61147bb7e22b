import { signInSchema } from '@billiard-club/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { SubmitButton } from '@/components/form/submit-button';
import { TextField } from '@/components/form/text-field';
import { Screen } from '@/components/screen';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useAppForm } from '@/hooks/use-app-form';
import { signIn } from '@/hooks/account-actions';
import { errorMessage } from '@/lib/error-message';
import { useServerField } from '@/screens/auth/use-server-field';
import { useSignInStore } from '@/stores/sign-in-store';

export const SignInScreen = (): ReactElement => {
  const navigation = useNavigation();
  const server = useServerField();
  const [problem, setProblem] = useState(() => useSignInStore.getState().notice);
  const form = useAppForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    askBeforeLeaving: false,
    onSubmit: async (values) => {
      setProblem(null);
      try {
        server.apply();
        await signIn(values);
      } catch (error) {
        // It stays on the page: "Account suspended" should not fade like a toast.
        setProblem(errorMessage(error));
      }
    },
  });

  return (
    <Screen title="Sign in" footer={<SubmitButton form={form} label="Sign in" />}>
      {problem !== null && <Notice message={problem} />}
      <TextField
        form={form}
        name="email"
        label="E-mail"
        kind="email"
        autoComplete="username"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField form={form} name="password" label="Password" kind="password" enterKeyHint="go" />
      {server.field}
      <View className="-mx-3 flex-row flex-wrap justify-between">
        <Button
          variant="ghost"
          size="sm"
          label="Forgot password"
          onPress={() => navigation.navigate('ResetPassword')}
        />
        <Button
          variant="ghost"
          size="sm"
          label="Create an account"
          onPress={() => navigation.navigate('SignUp')}
        />
      </View>
    </Screen>
  );
};
