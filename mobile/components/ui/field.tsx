import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
}

/** A label above a control, and its error or hint below. The control names itself with `aria-label`. */
export const Field = ({
  label,
  hint,
  error,
  className,
  children,
}: FieldProps & { children: ReactNode }): ReactElement => (
  <View className={cn('gap-1.5', className)}>
    <Text variant="label">{label}</Text>
    {children}
    {error ? (
      <Text variant="error" role="alert">
        {error}
      </Text>
    ) : (
      !!hint && <Text variant="muted">{hint}</Text>
    )}
  </View>
);
