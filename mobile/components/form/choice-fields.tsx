import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useField, type FormFieldProps } from '@/components/form/use-field';
import { ChipGroup, type ChipGroupProps } from '@/components/ui/chip';
import { Field, type FieldProps } from '@/components/ui/field';
import { Select, type SelectProps } from '@/components/ui/select';
import { SwitchRow, type SwitchRowProps } from '@/components/ui/switch-row';

type Bound<Props> = Omit<Props, 'value' | 'onChange' | 'error'>;

export const ChoiceField = <Values extends FieldValues, Output, Value>({
  form,
  name,
  hint,
  className,
  ...props
}: FormFieldProps<Values, Output> & Bound<ChipGroupProps<Value> & FieldProps>): ReactElement => {
  const { value, onChange, error } = useField<Value, Values, Output>({ form, name });
  return (
    <Field label={props.label} hint={hint} error={error} className={className}>
      <ChipGroup value={value} onChange={onChange} {...props} />
    </Field>
  );
};

export const SelectField = <Values extends FieldValues, Output, Value>({
  form,
  name,
  ...props
}: FormFieldProps<Values, Output> & Bound<SelectProps<Value>>): ReactElement => {
  const { value, onChange, error } = useField<Value, Values, Output>({ form, name });
  return <Select value={value} onChange={onChange} error={error} {...props} />;
};

export const SwitchField = <Values extends FieldValues, Output>({
  form,
  name,
  ...props
}: FormFieldProps<Values, Output> & Bound<SwitchRowProps>): ReactElement => {
  const { value, onChange } = useField<boolean, Values, Output>({ form, name });
  return <SwitchRow value={value ?? false} onChange={onChange} {...props} />;
};
