import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { toast, type ToastMessage } from '@/components/ui/toast';
import { cn } from '@/lib/cn';

const ICONS = { success: CircleCheck, error: CircleAlert, info: Info } as const;

const ToastCard = ({ kind, message, detail, action }: ToastMessage): ReactElement => {
  const failed = kind === 'error';
  const ink = failed ? 'text-destructive-foreground' : 'text-background';
  return (
    <View
      role={failed ? 'alert' : 'status'}
      aria-live={failed ? 'assertive' : 'polite'}
      className={`min-h-12 max-w-[92%] flex-row items-center gap-3 rounded-xl px-4 ${failed ? 'bg-destructive' : 'bg-foreground'}`}
    >
      <Icon as={ICONS[kind]} tone={failed ? 'destructive-foreground' : 'background'} />
      <View className="shrink py-2.5">
        <Text className={`text-sm font-semibold ${ink}`}>{message}</Text>
        {!!detail && <Text className={`text-sm ${ink}`}>{detail}</Text>}
      </View>
      {action && (
        <Pressable
          role="button"
          className="min-h-11 min-w-11 items-center justify-center active:opacity-70"
          onPress={() => {
            toast.hide();
            action.onPress();
          }}
        >
          <Text className={`text-sm font-bold underline ${ink}`}>{action.label}</Text>
        </Pressable>
      )}
    </View>
  );
};

const CONFIG: ToastConfig = { card: ({ props }) => <ToastCard {...(props as ToastMessage)} /> };

export const ToastView = ({ current }: { current: ToastMessage }): ReactElement => {
  const { top } = useSafeAreaInsets();
  useEffect(() => Toast.show({ type: 'card', props: current, autoHide: false }), [current]);

  // Without an action it lets taps through, so it never holds up the header beneath it.
  return (
    <View
      pointerEvents={current.action ? 'box-none' : 'none'}
      className={cn('absolute inset-0', !current.action && 'web:[&_*]:!pointer-events-none')}
    >
      <Toast config={CONFIG} topOffset={top + 8} />
    </View>
  );
};
