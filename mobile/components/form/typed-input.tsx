import { useState, type ReactElement } from 'react';

import { Field, type FieldProps } from '@/components/ui/field';
import { Input, type InputProps } from '@/components/ui/input';
import { Text } from '@/components/ui/text';
import type { Reading } from '@/lib/typed-values';

export interface TypedInputProps<Value> extends FieldProps, Omit<InputProps, 'value' | 'onChange'> {
  value: Value | null;
  /** `null` when blank or unreadable; `problem` is set when unreadable. */
  onChange: (value: Value | null, problem?: string) => void;
  /** Shown at the end of the field, such as "min". */
  unit?: string;
}

interface Reader<Value> {
  read: (typed: string) => Reading<Value>;
  /** How the text was understood, shown beside it. */
  describe?: (value: Value, typed: string) => string | undefined;
}

interface Draft<Value> {
  text: string;
  value: Value | null;
  problem?: string;
}

const draftOf = <Value,>(value: Value | null): Draft<Value> => ({
  text: String(value ?? ''),
  value,
});

/** Keeps the text as typed, and reports the value that it means. */
export const TypedInput = <Value,>({
  label,
  hint,
  error,
  className,
  value,
  onChange,
  unit,
  read,
  describe,
  ...props
}: TypedInputProps<Value> & Reader<Value>): ReactElement => {
  const [draft, setDraft] = useState(() => draftOf(value));
  // A value set from outside replaces the text.
  if (value !== draft.value) setDraft(draftOf(value));

  const onChangeText = (text: string): void => {
    const reading = text.trim() === '' ? { value: null } : read(text);
    const next = 'value' in reading ? reading : { value: null, problem: reading.problem };
    setDraft({ text, ...next });
    onChange(next.value, 'problem' in reading ? reading.problem : undefined);
  };

  const shownError = draft.problem ?? error;
  const suffix = (value !== null && describe?.(value, draft.text)) || unit;
  return (
    <Field label={label} hint={hint} error={shownError} className={className}>
      <Input
        aria-label={label}
        invalid={!!shownError}
        value={draft.text}
        onChangeText={onChangeText}
        selectTextOnFocus
        autoCorrect={false}
        trailing={
          !!suffix && (
            <Text tabular variant="muted" numberOfLines={1} className="max-w-[60%]">
              {suffix}
            </Text>
          )
        }
        {...props}
      />
    </Field>
  );
};
