import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { useSinglePress } from '@/hooks/use-single-press';

interface AddButtonProps {
  label: string;
  onPress: () => unknown;
}

/** The round brass button. Give it to `Screen` as `floating`. */
export const AddButton = ({ label, onPress }: AddButtonProps): ReactElement => {
  const { press, locked } = useSinglePress(onPress);
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={locked}
      onPress={press}
      className="h-14 w-14 items-center justify-center rounded-full bg-accent active:opacity-70"
      style={{ boxShadow: '0 3px 10px rgba(0, 0, 0, 0.28)' }}
    >
      <Icon as={Plus} size={26} tone="accent-foreground" />
    </Pressable>
  );
};
