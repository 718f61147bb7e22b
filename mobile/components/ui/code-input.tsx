import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';

interface CodeInputProps {
  label: string;
  length: number;
  value: string;
  onChange: (code: string) => void;
  onSubmit?: () => void;
  /** Digits only, shown as dots: for a PIN. */
  secret?: boolean;
  invalid?: boolean;
  autoFocus?: boolean;
}

/** One real input lies unseen over the boxes, so paste, delete and screen readers all work. */
export const CodeInput = ({
  label,
  length,
  value,
  onChange,
  onSubmit,
  secret,
  invalid,
  autoFocus,
}: CodeInputProps): ReactElement => {
  const [focused, setFocused] = useState(false);
  const unwanted = secret ? /\D/g : /[^A-Z\d]/g;

  return (
    <View>
      <View aria-hidden className="flex-row gap-1.5">
        {Array.from({ length }, (_, index) => (
          <View
            key={index}
            className={cn(
              'h-14 flex-1 items-center justify-center rounded-lg border border-input bg-card',
              invalid && 'border-destructive-text',
              focused &&
                index === Math.min(value.length, length - 1) &&
                'border-2 border-primary-text',
            )}
          >
            <Text className="text-xl font-semibold">
              {secret && value[index] ? '•' : value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={(text) => onChange(text.toUpperCase().replace(unwanted, '').slice(0, length))}
        onSubmitEditing={onSubmit}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoFocus={autoFocus}
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        caretHidden
        inputMode={secret ? 'numeric' : 'text'}
        secureTextEntry={secret}
        // iOS sends no touches to a view that is fully transparent.
        className="absolute inset-0 text-base text-transparent opacity-[0.02]"
      />
    </View>
  );
};
