import { branchCreateSchema, type Branch } from '@billiard-club/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import * as z from 'zod';

import { SelectField, SwitchField } from '@/components/form/choice-fields';
import { SubmitButton } from '@/components/form/submit-button';
import { TextField } from '@/components/form/text-field';
import { MoneyField, TimeField } from '@/components/form/typed-fields';
import { Screen } from '@/components/screen';
import { savePeopleRecord } from '@/hooks/people-records';
import { useAppForm } from '@/hooks/use-app-form';
import { timeZoneOptions, useLocales } from '@/hooks/use-locales';
import { useBranch } from '@/hooks/use-me';
import type { RouteProps } from '@/navigation/params';

import { ListScreen, Loaded } from './frames';

const schema = branchCreateSchema.extend({ copyPrices: z.boolean(), archived: z.boolean() });

export const BranchesScreen = (): ReactElement => (
  <ListScreen
    kind="branches"
    title="Branches"
    addLabel="Add branch"
    form="BranchForm"
    describe={({ archived, timeZone }) => (archived ? 'Archived' : timeZone)}
  />
);

const BranchForm = ({ branch }: { branch: Branch | undefined }): ReactElement => {
  const navigation = useNavigation();
  const current = useBranch();
  const zones = useLocales().data?.timeZones ?? [];
  const { timeZone, dayEndsAt, roundTo } = branch ?? current;
  const form = useAppForm({
    schema,
    defaultValues: {
      name: branch?.name ?? '',
      archived: branch?.archived ?? false,
      timeZone,
      dayEndsAt,
      roundTo,
      copyPrices: false,
    },
    errorFields: { name_taken: 'name' },
    onSubmit: async ({ copyPrices, archived, ...values }) => {
      const rest = branch
        ? { archived }
        : { copyFromBranchId: copyPrices ? current.id : undefined };
      await savePeopleRecord('branches', branch?.id, { ...values, ...rest });
      // Archiving the current branch remounts the navigator.
      if (navigation.canGoBack()) navigation.goBack();
    },
  });
  return (
    <Screen title={branch?.name ?? 'New branch'} footer={<SubmitButton form={form} label="Save" />}>
      <TextField form={form} name="name" label="Name" />
      <SelectField
        form={form}
        name="timeZone"
        label="Time zone"
        options={timeZoneOptions([timeZone, ...zones])}
      />
      <TimeField
        form={form}
        name="dayEndsAt"
        label="Day ends at"
        hint="Earlier sales count towards the day before"
      />
      <MoneyField form={form} name="roundTo" label="Round to" />
      {branch ? (
        <SwitchField
          form={form}
          name="archived"
          label="Archived"
          hint="Hides the branch, and keeps its sales"
        />
      ) : (
        <SwitchField
          form={form}
          name="copyPrices"
          label={`Copy from ${current.name}`}
          hint="Its rates, packages and products"
        />
      )}
    </Screen>
  );
};

export const BranchFormScreen = ({ route }: RouteProps<'BranchForm'>): ReactElement => (
  <Loaded kind="branches" title="Branch" id={route.params?.id}>
    {(branch) => <BranchForm branch={branch} />}
  </Loaded>
);
