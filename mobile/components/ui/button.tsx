import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { useQuestionStore } from '@/components/ui/confirm';
import { Icon, type LucideIcon } from '@/components/ui/icon';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { usePalette } from '@/hooks/use-palette';
import { useSinglePress } from '@/hooks/use-single-press';
import { cn } from '@/lib/cn';

const buttonClasses = cva(
  'flex-row items-center justify-center gap-2 rounded-xl py-2 active:opacity-70',
  {
    variants: {
      variant: {
        primary: 'bg-primary',
        accent: 'bg-accent',
        secondary: 'bg-muted',
        outline: 'border border-input bg-card',
        ghost: '',
        destructive: 'bg-destructive',
        'destructive-ghost': '',
      },
      size: { sm: 'min-h-11 px-3', md: 'min-h-12 px-4', lg: 'min-h-14 px-5' },
    },
  },
);

const CONTENT_TONES = {
  primary: 'primary-foreground',
  accent: 'accent-foreground',
  secondary: 'foreground',
  outline: 'foreground',
  ghost: 'primary-text',
  destructive: 'destructive-foreground',
  'destructive-ghost': 'destructive-text',
} as const;

const LABEL_SIZES = { sm: 'text-sm', md: 'text-base', lg: 'text-lg' } as const;

export interface ButtonProps
  extends Omit<PressableProps, 'onPress' | 'children'>, VariantProps<typeof buttonClasses> {
  label: string;
  /** Return a promise to show a spinner and ignore taps until it settles. */
  onPress: () => unknown;
  icon?: LucideIcon;
  loading?: boolean;
}

export const Button = ({
  label,
  onPress,
  icon,
  variant,
  size,
  loading,
  disabled,
  className,
  ...props
}: ButtonProps): ReactElement => {
  const { press, busy, locked } = useSinglePress(onPress);
  const tone = CONTENT_TONES[variant ?? 'primary'];
  const color = usePalette()[tone];
  // Waiting for the person to answer a question is not work.
  const asking = useQuestionStore((state) => busy && state.current !== null);
  const working = loading || (busy && !asking);

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={working}
      disabled={disabled || working || locked}
      onPress={press}
      className={cn(
        buttonClasses({ variant: variant ?? 'primary', size: size ?? 'md' }),
        disabled && 'opacity-50',
        className,
      )}
      {...props}
    >
      {working ? <Spinner tone={tone} /> : icon && <Icon as={icon} tone={tone} />}
      <Text
        className={cn('shrink text-center font-semibold', LABEL_SIZES[size ?? 'md'])}
        style={{ color }}
      >
        {label}
      </Text>
    </Pressable>
  );
};
