import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { TONES, type Tone } from '@/components/ui/tones';
import { cn } from '@/lib/cn';

interface CardProps extends ViewProps {
  /** Makes it a tinted panel, for what is in progress or needs notice. */
  tone?: Tone;
}

export const Card = ({ tone, className, ...props }: CardProps): ReactElement => (
  <View
    className={cn(
      'gap-2 rounded-xl p-4',
      tone ? TONES[tone].fill : 'border border-border bg-card',
      className,
    )}
    {...props}
  />
);
