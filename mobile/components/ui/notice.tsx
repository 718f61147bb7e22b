import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { Icon, type LucideIcon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { TONES, type Tone } from '@/components/ui/tones';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: ReactNode;
}

/** A message that stays in the page. A destructive one is announced at once. */
export const Notice = ({
  message,
  tone = 'destructive',
  icon = CircleAlert,
  action,
}: NoticeProps): ReactElement => (
  <Card
    tone={tone}
    role={tone === 'destructive' ? 'alert' : 'status'}
    className="flex-row items-center gap-3 p-3"
  >
    <Icon as={icon} tone={TONES[tone].icon} />
    <Text variant="label" className="flex-1">
      {message}
    </Text>
    {action}
  </Card>
);
