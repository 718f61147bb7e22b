import { rateCreateSchema, type Rate } from '@billiard-club/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { SubmitButton } from '@/components/form/submit-button';
import { TextField } from '@/components/form/text-field';
import { MoneyField, NumberField } from '@/components/form/typed-fields';
import { Screen } from '@/components/screen';
import { useBranch } from '@/hooks/use-me';
import type { RouteProps } from '@/navigation/params';

import { CostPreview } from './cost-preview';
import { PeakWindowsField } from './peak-windows-field';
import { RecordActions } from './record-actions';
import { RecordLoader } from './record-loader';
import { StepFields } from './step-fields';
import { useRecordForm } from './use-record-form';

const BLANK = {
  name: '',
  perHour: '',
  billingStepMin: 1,
  minimumMin: 0,
  graceMin: 0,
  peakRules: [],
};

const RateForm = ({ rate }: { rate: Rate | undefined }): ReactElement => {
  const branchId = useBranch().id;
  const form = useRecordForm({
    resource: 'rates',
    id: rate?.id,
    schema: rateCreateSchema,
    defaultValues: rate ?? { ...BLANK, branchId },
  });
  const typed = useWatch({ control: form.control });
  return (
    <Screen title={rate?.name ?? 'New rate'} footer={<SubmitButton form={form} label="Save" />}>
      <TextField form={form} name="name" label="Name" />
      <MoneyField
        form={form}
        name="perHour"
        label="Price per hour"
        hint={rate && 'Tables already in play keep the price they started with'}
      />
      <StepFields form={form} />
      <NumberField
        form={form}
        name="graceMin"
        label="Grace"
        unit="min"
        hint="Play this far past a step is not billed"
      />
      <PeakWindowsField form={form} />
      <CostPreview rate={rateCreateSchema.safeParse({ ...typed, name: 'Trial' }).data} />
      <RecordActions resource="rates" record={rate} form={form} />
    </Screen>
  );
};

export const RateFormScreen = ({ route }: RouteProps<'RateForm'>): ReactElement => (
  <RecordLoader resource="rates" title="Rate" id={route.params?.rateId}>
    {(rate) => <RateForm rate={rate} />}
  </RecordLoader>
);
