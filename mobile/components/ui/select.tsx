import { matchesSearch } from '@billiard-club/core';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Field, type FieldProps } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';

const SEARCH_FROM = 9;
const MAX_ROWS = 50;

export interface SelectOption<Value> {
  value: Value;
  label: string;
  detail?: string;
}

export interface SelectProps<Value> extends FieldProps {
  options: readonly SelectOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
}

const OptionSheet = <Value,>({
  label,
  options,
  value,
  onChange,
  onClose,
}: SelectProps<Value> & { onClose: () => void }): ReactElement => {
  const [search, setSearch] = useState('');
  const searchable = options.length >= SEARCH_FROM;
  const found = options.filter((option) =>
    matchesSearch(`${option.label} ${option.detail ?? ''}`, search),
  );

  return (
    <Sheet
      open
      title={label}
      tall={searchable}
      onClose={onClose}
      header={searchable && <SearchField label="Search" value={search} onChangeText={setSearch} />}
    >
      <View>
        {found.slice(0, MAX_ROWS).map((option) => (
          <ListRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.detail}
            trailing={option.value === value ? <Icon as={Check} tone="primary-text" /> : null}
            onPress={() => {
              onChange(option.value);
              onClose();
            }}
          />
        ))}
      </View>
      {found.length === 0 && <Text variant="muted">Nothing matches. Try fewer letters.</Text>}
      {found.length > MAX_ROWS && (
        <Text variant="muted">Search to find the other {found.length - MAX_ROWS}.</Text>
      )}
    </Sheet>
  );
};

/** One choice among many, picked in a sheet that gains a search field when the list is long. */
export const Select = <Value,>(props: SelectProps<Value>): ReactElement => {
  const { label, options, value, error, placeholder = 'Choose' } = props;
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);

  return (
    <Field label={label} hint={props.hint} error={error} className={props.className}>
      <Pressable
        role="button"
        aria-label={`${label}: ${chosen?.label ?? placeholder}`}
        onPress={() => setOpen(true)}
        className={cn(
          'min-h-12 flex-row items-center gap-2 rounded-xl border border-input bg-card px-3 active:bg-muted',
          error && 'border-destructive-text',
        )}
      >
        <Text numberOfLines={1} className={cn('flex-1', !chosen && 'text-muted-foreground')}>
          {chosen?.label ?? placeholder}
        </Text>
        <Icon as={ChevronDown} tone="muted-foreground" />
      </Pressable>
      {open && <OptionSheet {...props} onClose={() => setOpen(false)} />}
    </Field>
  );
};
