import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useField, type FormFieldProps } from '@/components/form/use-field';
import { Field, type FieldProps } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { Input, type InputProps } from '@/components/ui/input';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

const KEYBOARDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...VERBATIM, inputMode: 'email' },
  phone: { inputMode: 'tel' },
  url: { ...VERBATIM, inputMode: 'url' },
  password: { ...VERBATIM, autoComplete: 'current-password' },
  'new-password': { ...VERBATIM, autoComplete: 'new-password' },
} satisfies Record<string, InputProps>;

interface TextFieldProps extends Omit<FieldProps, 'error'>, InputProps {
  kind?: keyof typeof KEYBOARDS;
  /** Blank text is stored as `null`, for an optional value such as an e-mail address. */
  nullable?: boolean;
}

export const TextField = <Values extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  className,
  kind = 'text',
  nullable,
  ...props
}: FormFieldProps<Values, Output> & TextFieldProps): ReactElement => {
  const { value, onChange, error, focusRef } = useField<string, Values, Output>({ form, name });
  const [revealed, setRevealed] = useState(false);
  const secret = kind.endsWith('password');

  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <Input
        ref={focusRef}
        aria-label={label}
        invalid={!!error}
        value={value ?? ''}
        onChangeText={(text) => onChange(nullable && text.trim() === '' ? null : text)}
        onSubmitEditing={props.multiline ? undefined : () => void form.submit()}
        secureTextEntry={secret && !revealed}
        trailing={
          secret && (
            <IconButton
              repeatable
              variant="ghost"
              tone="muted-foreground"
              className="-mr-3"
              icon={revealed ? EyeOff : Eye}
              label={revealed ? 'Hide what you typed' : 'Show what you typed'}
              onPress={() => setRevealed(!revealed)}
            />
          )
        }
        {...KEYBOARDS[kind]}
        {...props}
      />
    </Field>
  );
};
