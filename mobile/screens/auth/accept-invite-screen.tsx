import { acceptInviteSchema } from '@billiard-club/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CodeField } from '@/components/form/code-field';
import { SubmitButton } from '@/components/form/submit-button';
import { Screen } from '@/components/screen';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useAppForm } from '@/hooks/use-app-form';
import { useMe } from '@/hooks/use-me';
import { acceptInvite } from '@/hooks/account-actions';
import { SignOutButton } from '@/screens/auth/sign-out-button';

export const AcceptInviteScreen = (): ReactElement => {
  const navigation = useNavigation();
  const { email, invited } = useMe();
  const form = useAppForm({
    schema: acceptInviteSchema,
    defaultValues: { inviteCode: '' },
    errorFields: { wrong_code: 'inviteCode' },
    askBeforeLeaving: false,
    onSubmit: acceptInvite,
  });

  return (
    <Screen
      title="Join your club"
      actions={<SignOutButton />}
      footer={<SubmitButton form={form} label="Join club" />}
    >
      <Text variant="heading">Enter your invitation code</Text>
      <Text className="-mt-2 text-muted-foreground">Whoever invited {email} has the code.</Text>
      <CodeField form={form} name="inviteCode" label="Invitation code" />
      {invited && (
        <Button
          variant="ghost"
          label="Create my own club instead"
          onPress={() => navigation.navigate('CreateOrganisation')}
        />
      )}
    </Screen>
  );
};
