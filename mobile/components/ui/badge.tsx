import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type LucideIcon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { TONES, type Tone } from '@/components/ui/tones';
import { cn } from '@/lib/cn';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  className?: string;
}

export const Badge = ({ label, tone = 'neutral', icon, className }: BadgeProps): ReactElement => (
  <View
    className={cn(
      'flex-row items-center gap-1 rounded-full px-2.5 py-1',
      TONES[tone].fill,
      className,
    )}
  >
    {icon && <Icon as={icon} size={12} tone={TONES[tone].icon} />}
    <Text
      tabular
      numberOfLines={1}
      className={cn('shrink text-xs font-semibold', TONES[tone].text)}
    >
      {label}
    </Text>
  </View>
);
