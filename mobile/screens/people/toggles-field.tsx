import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useField, type FormFieldProps } from '@/components/form/use-field';
import { Field } from '@/components/ui/field';
import { SwitchRow } from '@/components/ui/switch-row';

interface TogglesProps {
  label: string;
  options: { value: string; label: string }[];
}

/** A list of values, with a switch for each. */
export const TogglesField = <Values extends FieldValues, Output>({
  label,
  options,
  ...binding
}: FormFieldProps<Values, Output> & TogglesProps): ReactElement => {
  const { value, onChange, error } = useField<string[], Values, Output>(binding);
  const chosen = value ?? [];
  return (
    <Field label={label} error={error}>
      {options.map((option) => (
        <SwitchRow
          key={option.value}
          label={option.label}
          value={chosen.includes(option.value)}
          onChange={(on) =>
            onChange(
              on ? [...chosen, option.value] : chosen.filter((each) => each !== option.value),
            )
          }
        />
      ))}
    </Field>
  );
};
