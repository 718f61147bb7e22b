import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';
import { pressOnSpace } from '@/lib/space-key';

export interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so it is hard to miss with a thumb. */
export const SwitchRow = ({
  label,
  hint,
  value,
  onChange,
  disabled,
}: SwitchRowProps): ReactElement => (
  <Pressable
    role="switch"
    aria-label={label}
    aria-checked={value}
    accessibilityHint={hint}
    disabled={disabled}
    onPress={() => onChange(!value)}
    {...(!disabled && pressOnSpace(() => onChange(!value)))}
    className={cn(
      'min-h-12 flex-row items-center gap-3 py-1 active:opacity-70',
      disabled && 'opacity-50',
    )}
  >
    <View className="flex-1">
      <Text>{label}</Text>
      {!!hint && <Text variant="muted">{hint}</Text>}
    </View>
    <View className={cn('w-12 rounded-full p-0.5', value ? 'items-end bg-primary' : 'bg-input')}>
      <View className="h-6 w-6 rounded-full bg-white" />
    </View>
  </Pressable>
);
