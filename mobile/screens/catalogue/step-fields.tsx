import type { ReactElement } from 'react';
import type { Path } from 'react-hook-form';
import { View } from 'react-native';

import { NumberField } from '@/components/form/typed-fields';
import type { FormFieldProps } from '@/components/form/use-field';

const FIELDS = [
  { name: 'billingStepMin', label: 'Step', hint: 'Time is rounded up to this' },
  { name: 'minimumMin', label: 'Minimum', hint: 'The least that is billed' },
];

export const StepFields = <
  Values extends { billingStepMin?: number; minimumMin?: number },
  Output,
>({
  form,
}: Pick<FormFieldProps<Values, Output>, 'form'>): ReactElement => (
  <View className="flex-row gap-3">
    {FIELDS.map(({ name, ...words }) => (
      <NumberField
        key={name}
        form={form}
        name={name as Path<NoInfer<Values>>}
        unit="min"
        className="flex-1"
        {...words}
      />
    ))}
  </View>
);
