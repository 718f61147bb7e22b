import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon, type LucideIcon } from '@/components/ui/icon';
import { Spinner } from '@/components/ui/spinner';
import { useSinglePress } from '@/hooks/use-single-press';
import { cn } from '@/lib/cn';
import type { ColourName } from '@/lib/theme';

interface IconButtonProps {
  icon: LucideIcon;
  /** What a screen reader says. */
  label: string;
  onPress: () => unknown;
  variant?: 'outline' | 'ghost';
  tone?: ColourName;
  disabled?: boolean;
  /** Every tap counts, as on a stepper. */
  repeatable?: boolean;
  className?: string;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  variant = 'outline',
  tone,
  disabled,
  repeatable,
  className,
}: IconButtonProps): ReactElement => {
  const { press, busy, locked } = useSinglePress(onPress);
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled || locked}
      onPress={repeatable ? () => onPress() : press}
      className={cn(
        'h-11 w-11 items-center justify-center rounded-xl active:bg-muted',
        variant === 'outline' && 'border border-border bg-card',
        disabled && 'opacity-40',
        className,
      )}
    >
      {busy ? <Spinner /> : <Icon as={icon} tone={tone} />}
    </Pressable>
  );
};
