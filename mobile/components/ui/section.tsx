import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';

interface SectionProps {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
  className?: string;
}

export const Section = ({ title, action, children, className }: SectionProps): ReactElement => (
  <View className={cn('gap-2', className)}>
    <View className="flex-row items-center justify-between gap-3">
      <Text variant="overline" role="heading" aria-level={2} className="shrink">
        {title}
      </Text>
      {action}
    </View>
    {children}
  </View>
);
