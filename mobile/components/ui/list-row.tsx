import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type LucideIcon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useSinglePress } from '@/hooks/use-single-press';
import { cn } from '@/lib/cn';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** In place of the icon tile, such as a photo. */
  leading?: ReactNode;
  /** A figure at the end of the row. */
  value?: string;
  /** In place of the chevron. In a row that can be pressed, it must not hold a control. */
  trailing?: ReactNode;
  onPress?: () => unknown;
  disabled?: boolean;
  className?: string;
}

export const ListRow = ({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  onPress,
  disabled,
  className,
}: ListRowProps): ReactElement => {
  const { press, locked } = useSinglePress(onPress);
  const classes = cn(
    'min-h-14 flex-row items-center gap-3 border-b border-border py-2.5',
    disabled && 'opacity-50',
    className,
  );
  const chevron = onPress && <Icon as={ChevronRight} size={18} tone="muted-foreground" />;
  const content = (
    <>
      {leading}
      {icon && (
        <View className="h-11 w-11 items-center justify-center rounded-xl bg-muted">
          <Icon as={icon} tone="primary-text" />
        </View>
      )}
      <View className="flex-1">
        <Text numberOfLines={2} className="font-medium">
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {!!value && (
        <Text tabular variant="strong">
          {value}
        </Text>
      )}
      {trailing === undefined ? chevron : trailing}
    </>
  );

  if (!onPress) return <View className={classes}>{content}</View>;
  return (
    <Pressable
      role="button"
      disabled={disabled || locked}
      onPress={press}
      className={cn(classes, 'active:opacity-60')}
    >
      {content}
    </Pressable>
  );
};
