import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';

interface StepperProps {
  /** What is counted. The buttons are "Fewer <label>" and "More <label>". */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
}

export const Stepper = ({
  label,
  value,
  onChange,
  min = 0,
  max = Infinity,
}: StepperProps): ReactElement => (
  <View role="group" aria-label={label} className="flex-row items-center gap-1">
    <IconButton
      repeatable
      icon={Minus}
      label={`Fewer ${label}`}
      disabled={value <= min}
      onPress={() => onChange(value - 1)}
    />
    <Text tabular variant="heading" aria-live="polite" className="min-w-9 text-center">
      {value}
    </Text>
    <IconButton
      repeatable
      icon={Plus}
      label={`More ${label}`}
      disabled={value >= max}
      onPress={() => onChange(value + 1)}
    />
  </View>
);
