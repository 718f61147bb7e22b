import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/button';
import { Icon, type LucideIcon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

export interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** The next step. */
  action?: ButtonProps;
  children?: ReactNode;
}

export const EmptyState = ({
  icon,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement => (
  <View className="grow items-center justify-center gap-2 px-6 py-10">
    <View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-primary-soft">
      <Icon as={icon} size={28} tone="primary-text" />
    </View>
    <Text variant="heading" className="text-center">
      {title}
    </Text>
    {!!message && <Text className="max-w-sm text-center text-muted-foreground">{message}</Text>}
    {action && <Button className="mt-3 px-6" {...action} />}
    {children}
  </View>
);
