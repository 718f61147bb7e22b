import { packageCreateSchema, type Package } from '@billiard-club/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { ChoiceField } from '@/components/form/choice-fields';
import { SubmitButton } from '@/components/form/submit-button';
import { TextField } from '@/components/form/text-field';
import { MoneyField, NumberField } from '@/components/form/typed-fields';
import { Screen } from '@/components/screen';
import { useBranch } from '@/hooks/use-me';
import type { RouteProps } from '@/navigation/params';

import { optionsOf } from './labels';
import { RecordActions } from './record-actions';
import { RecordLoader } from './record-loader';
import { useRecordForm } from './use-record-form';

const KINDS = optionsOf({ time_block: 'Time block', frames: 'Frames' });
const BLANK = { name: '', kind: 'time_block' as const, minutes: 60, price: '', frames: null };

const schema = packageCreateSchema.transform((offer) =>
  offer.kind === 'frames' ? offer : { ...offer, frames: null },
);

const PackageForm = ({ offer }: { offer: Package | undefined }): ReactElement => {
  const branchId = useBranch().id;
  const form = useRecordForm({
    resource: 'packages',
    id: offer?.id,
    schema,
    defaultValues: offer ?? { ...BLANK, branchId },
  });
  const kind = useWatch({ control: form.control, name: 'kind' });
  return (
    <Screen title={offer?.name ?? 'New package'} footer={<SubmitButton form={form} label="Save" />}>
      <TextField form={form} name="name" label="Name" />
      <ChoiceField form={form} name="kind" label="Kind" layout="segmented" options={KINDS} />
      {kind === 'frames' && (
        <NumberField
          form={form}
          name="frames"
          label="Frames covered"
          hint="Each further set begun is charged again. Use 1 to bill by the frame"
        />
      )}
      <NumberField
        form={form}
        name="minutes"
        label="Time covered"
        unit="min"
        hint="Play beyond this is billed at the table's hourly price"
      />
      <MoneyField form={form} name="price" label="Price" />
      <RecordActions resource="packages" record={offer} form={form} />
    </Screen>
  );
};

export const PackageFormScreen = ({ route }: RouteProps<'PackageForm'>): ReactElement => (
  <RecordLoader resource="packages" title="Package" id={route.params?.packageId}>
    {(offer) => <PackageForm offer={offer} />}
  </RecordLoader>
);
