import { ONE_TIME_CODE_LENGTH } from '@billiard-club/core';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useField, type FormFieldProps } from '@/components/form/use-field';
import { CodeInput } from '@/components/ui/code-input';
import { Field, type FieldProps } from '@/components/ui/field';

/** An invitation or reset code. */
export const CodeField = <Values extends FieldValues, Output>({
  form,
  name,
  ...props
}: FormFieldProps<Values, Output> & FieldProps): ReactElement => {
  const { value, onChange, error } = useField<string, Values, Output>({ form, name });
  return (
    <Field error={error} {...props}>
      <CodeInput
        label={props.label}
        length={ONE_TIME_CODE_LENGTH}
        value={value ?? ''}
        onChange={onChange}
        onSubmit={() => void form.submit()}
        invalid={!!error}
      />
    </Field>
  );
};
