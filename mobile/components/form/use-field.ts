import {
  useController,
  type Control,
  type FieldValues,
  type Path,
  type RefCallBack,
} from 'react-hook-form';

/** What every form field takes: the form from `useAppForm`, and the path of its value. */
export interface FormFieldProps<Values extends FieldValues, Output = unknown> {
  form: { control: Control<Values, unknown, Output>; submit: () => Promise<void> };
  name: Path<NoInfer<Values>>;
}

interface FieldBinding<Value> {
  value: Value | null | undefined;
  onChange: (value: unknown) => void;
  error: string | undefined;
  /** Lets the form move focus to the first field in error. */
  focusRef: RefCallBack;
}

export const useField = <Value, Values extends FieldValues, Output>({
  form,
  name,
}: FormFieldProps<Values, Output>): FieldBinding<Value> => {
  const { field, fieldState } = useController({ control: form.control, name });
  return {
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
    focusRef: field.ref,
  };
};
