import { memberCreateSchema, phoneSearchDigits, type MemberBrief } from '@billiard-club/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ChoiceField } from '@/components/form/choice-fields';
import { SubmitButton } from '@/components/form/submit-button';
import { TextField } from '@/components/form/text-field';
import { Sheet } from '@/components/ui/sheet';
import { useAppForm } from '@/hooks/use-app-form';
import { useCounter } from '@/hooks/use-counter';
import { registerMember } from '@/hooks/use-member-lookup';
import { newId } from '@/lib/ids';

interface RegisterMemberSheetProps {
  /** What was searched for, which fills in the name or the phone. */
  search: string;
  onClose: () => void;
  onRegistered: (member: MemberBrief) => void;
}

export const RegisterMemberSheet = ({
  search,
  onClose,
  onRegistered,
}: RegisterMemberSheetProps): ReactElement => {
  const tiers = useCounter((view) => view?.tiers.filter((tier) => tier.active) ?? []);
  const [id] = useState(newId);
  const isPhone = phoneSearchDigits(search) !== null;
  const form = useAppForm({
    schema: memberCreateSchema,
    defaultValues: { name: isPhone ? '' : search, phone: isPhone ? search : '', tierId: null },
    errorFields: { phone_taken: 'phone' },
    onSubmit: async (values) => onRegistered(await registerMember({ ...values, id })),
  });
  const options = [
    { value: null, label: 'No tier' },
    ...tiers.map((tier) => ({ value: tier.id, label: tier.name })),
  ];
  return (
    <Sheet
      open
      title="New member"
      onClose={() => form.leave(onClose)}
      footer={<SubmitButton form={form} label="Register" />}
    >
      <View className="gap-4">
        <TextField form={form} name="name" label="Name" />
        <TextField form={form} name="phone" label="Phone" kind="phone" />
        {tiers.length > 0 && (
          <ChoiceField form={form} name="tierId" label="Tier" options={options} />
        )}
      </View>
    </Sheet>
  );
};
