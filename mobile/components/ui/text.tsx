import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactElement, Ref } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { cn } from '@/lib/cn';

const textClasses = cva('text-foreground', {
  variants: {
    variant: {
      display: 'text-4xl font-bold tracking-tight',
      title: 'text-2xl font-bold tracking-tight',
      heading: 'text-lg font-semibold',
      body: 'text-base',
      strong: 'text-base font-semibold',
      label: 'text-sm font-medium',
      muted: 'text-sm text-muted-foreground',
      caption: 'text-xs text-muted-foreground',
      overline: 'text-xs font-semibold uppercase tracking-wider text-muted-foreground',
      error: 'text-sm font-medium text-destructive',
    },
  },
  defaultVariants: { variant: 'body' },
});

export const TABULAR_FIGURES: TextStyle = { fontVariant: ['tabular-nums'] };

interface TextProps extends NativeTextProps, VariantProps<typeof textClasses> {
  /** Digits of equal width, so that timers hold still and amounts line up. */
  tabular?: boolean;
  ref?: Ref<NativeText>;
}

export const Text = ({ variant, tabular, className, style, ...props }: TextProps): ReactElement => (
  <NativeText
    className={cn(textClasses({ variant }), className)}
    style={tabular ? [TABULAR_FIGURES, style] : style}
    {...props}
  />
);
