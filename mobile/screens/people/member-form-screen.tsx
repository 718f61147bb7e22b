import { memberCreateSchema, type Member } from '@billiard-club/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ChoiceField } from '@/components/form/choice-fields';
import { SubmitButton } from '@/components/form/submit-button';
import { TextField } from '@/components/form/text-field';
import { MoneyField } from '@/components/form/typed-fields';
import { Screen } from '@/components/screen';
import { savePeopleRecord } from '@/hooks/people-records';
import { useAppForm } from '@/hooks/use-app-form';
import { useRecords } from '@/hooks/use-catalogue';
import { useCan } from '@/hooks/use-me';
import type { RouteProps } from '@/navigation/params';

import { Loaded } from './frames';

const BLANK = { name: '', phone: '', email: null, tierId: null, notes: '', creditLimit: null };

const MemberForm = ({ member }: { member: Member | undefined }): ReactElement => {
  const navigation = useNavigation();
  const tiers = useRecords('tiers').data ?? [];
  const setsCredit = useCan('pricing.edit');
  const form = useAppForm({
    schema: memberCreateSchema,
    defaultValues: member ?? BLANK,
    errorFields: { phone_taken: 'phone' },
    onSubmit: async ({ id, creditLimit, ...values }) => {
      await savePeopleRecord('members', id, setsCredit ? { ...values, creditLimit } : values);
      navigation.goBack();
    },
  });
  const options = [
    { value: null, label: 'No tier' },
    ...tiers.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <Screen
      title={member ? 'Edit member' : 'New member'}
      footer={<SubmitButton form={form} label="Save" />}
    >
      <TextField form={form} name="name" label="Name" />
      <TextField form={form} name="phone" label="Phone" kind="phone" />
      <TextField form={form} name="email" label="E-mail" kind="email" nullable hint="Optional" />
      {tiers.length > 0 && <ChoiceField form={form} name="tierId" label="Tier" options={options} />}
      {setsCredit && (
        <MoneyField
          form={form}
          name="creditLimit"
          label="Credit limit"
          hint="Leave blank for the club's limit"
        />
      )}
      <TextField form={form} name="notes" label="Notes" multiline />
    </Screen>
  );
};

export const MemberFormScreen = ({ route }: RouteProps<'MemberForm'>): ReactElement => (
  <Loaded kind="members" title="Member" id={route.params?.id}>
    {(member) => <MemberForm member={member} />}
  </Loaded>
);
