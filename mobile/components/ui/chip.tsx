import type { ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { Icon, type LucideIcon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';
import { pressOnSpace } from '@/lib/space-key';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** `checkbox` for one of several that may be on together. */
  role?: 'button' | 'radio' | 'checkbox';
  icon?: LucideIcon;
  disabled?: boolean;
  className?: string;
}

export const Chip = ({
  label,
  onPress,
  selected = false,
  role = 'button',
  icon,
  disabled,
  className,
}: ChipProps): ReactElement => (
  <Pressable
    role={role}
    aria-checked={role === 'button' ? undefined : selected}
    disabled={disabled}
    onPress={() => onPress()}
    {...(role !== 'button' && !disabled && pressOnSpace(onPress))}
    className={cn(
      'min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-4 active:opacity-70',
      selected ? 'border-primary bg-primary' : 'border-border bg-card',
      disabled && 'opacity-50',
      className,
    )}
  >
    {icon && <Icon as={icon} size={16} tone={selected ? 'primary-foreground' : 'foreground'} />}
    <Text
      variant="label"
      className={cn('shrink text-center', selected && 'text-primary-foreground')}
    >
      {label}
    </Text>
  </Pressable>
);

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
  disabled?: boolean;
}

export interface ChipGroupProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** `scroll` keeps to one line; `segmented` shares the width among a few short choices. */
  layout?: 'wrap' | 'scroll' | 'segmented';
}

const GROUP_CLASSES = {
  wrap: 'flex-wrap gap-2',
  scroll: 'gap-2',
  segmented: 'rounded-xl bg-muted p-0.5',
} as const;

/** One choice among a few. */
export const ChipGroup = <Value,>({
  label,
  options,
  value,
  onChange,
  layout = 'wrap',
}: ChipGroupProps<Value>): ReactElement => {
  const group = (
    <View role="radiogroup" aria-label={label} className={cn('flex-row', GROUP_CLASSES[layout])}>
      {options.map(({ value: own, ...option }) => (
        <Chip
          key={String(own)}
          role="radio"
          selected={own === value}
          onPress={() => onChange(own)}
          className={cn(
            layout === 'segmented' && 'flex-1 rounded-[10px] border-0 px-2',
            layout === 'segmented' && own !== value && 'bg-transparent',
          )}
          {...option}
        />
      ))}
    </View>
  );
  if (layout !== 'scroll') return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
    >
      {group}
    </ScrollView>
  );
};
