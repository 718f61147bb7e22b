import type { ComponentType, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { TypedInputProps } from '@/components/form/typed-input';
import { MoneyInput, NumberInput, PercentInput, TimeInput } from '@/components/form/typed-inputs';
import { useField, type FormFieldProps } from '@/components/form/use-field';

type TypedField<Value> = <Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output> & Omit<TypedInputProps<Value>, 'value' | 'onChange'>,
) => ReactElement;

/** Blank is `null`. Unreadable text is `NaN`, which no schema accepts, so it is never saved as blank. */
const inForm = <Value,>(Control: ComponentType<TypedInputProps<Value>>): TypedField<Value> =>
  function FormField({ form, name, ...props }) {
    const { value, onChange, error, focusRef } = useField({ form, name });
    return (
      <Control
        ref={focusRef}
        value={Number.isNaN(value) ? null : ((value ?? null) as Value | null)}
        onChange={(next, problem) => onChange(problem ? NaN : next)}
        onSubmitEditing={() => void form.submit()}
        error={error}
        {...props}
      />
    );
  };

export const MoneyField = inForm(MoneyInput);
export const PercentField = inForm(PercentInput);
export const NumberField = inForm(NumberInput);
export const TimeField = inForm(TimeInput);
