import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader, type ScreenHeaderProps } from '@/components/screen-header';
import { cn } from '@/lib/cn';
import { AreasContext } from '@/navigation/area';

const WIDTHS = { narrow: 'max-w-2xl', wide: 'max-w-5xl', full: '' } as const;

export interface ScreenProps extends ScreenHeaderProps {
  /** Pinned under the header: search, filters or counts. */
  toolbar?: ReactNode;
  /** Pinned under the thumb, and above the keyboard: the main action. */
  footer?: ReactNode;
  /** Floats at the bottom corner: an `AddButton`. */
  floating?: ReactNode;
  /** Turn it off when the content is a list that scrolls itself. */
  scroll?: boolean;
  /** `narrow` suits forms and lists; `full` suits grids. */
  width?: keyof typeof WIDTHS;
  /** For the content's container, which has 16 px gutters and gaps. */
  className?: string;
  children?: ReactNode;
}

export const Screen = ({
  toolbar,
  footer,
  floating,
  scroll = true,
  width = 'narrow',
  className,
  children,
  ...header
}: ScreenProps): ReactElement => {
  const insets = useSafeAreaInsets();
  const inTabs = use(BottomTabBarHeightContext) !== undefined;
  const areas = use(AreasContext);
  const column = cn('w-full self-center', WIDTHS[width]);
  // The tab bar keeps clear of the home bar itself.
  const bottom = inTabs ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View
        role="main"
        className="flex-1 bg-background"
        style={{
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: footer ? 0 : bottom,
        }}
      >
        <View className={column}>
          <ScreenHeader inTabs={inTabs} {...header} />
          {areas.map(({ banner: Banner }, index) => Banner && <Banner key={index} />)}
          {!!toolbar && <View className="gap-2 px-4 pb-2">{toolbar}</View>}
        </View>
        <View className="flex-1">
          {scroll ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="grow"
            >
              <View
                className={cn(
                  column,
                  'grow gap-4 px-4 pb-6 pt-2',
                  !!floating && 'pb-24',
                  className,
                )}
              >
                {children}
              </View>
            </ScrollView>
          ) : (
            <View className={cn(column, 'flex-1 gap-4 px-4', className)}>{children}</View>
          )}
          {!!floating && (
            <View pointerEvents="box-none" className="absolute inset-x-0 bottom-0">
              <View pointerEvents="box-none" className={cn(column, 'items-end p-4')}>
                {floating}
              </View>
            </View>
          )}
        </View>
        {!!footer && (
          <View className="border-t border-border bg-card" style={{ paddingBottom: bottom }}>
            <View className={cn(column, 'gap-2 px-4 py-3')}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
};
