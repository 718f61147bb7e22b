import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Input, type InputProps } from '@/components/ui/input';

interface SearchFieldProps extends InputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export const SearchField = ({ label, ...props }: SearchFieldProps): ReactElement => (
  <Input
    role="searchbox"
    aria-label={label}
    placeholder={label}
    autoCapitalize="none"
    autoCorrect={false}
    enterKeyHint="search"
    leading={<Icon as={Search} tone="muted-foreground" />}
    trailing={
      props.value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          variant="ghost"
          className="-mr-3"
          onPress={() => props.onChangeText('')}
        />
      )
    }
    {...props}
  />
);
