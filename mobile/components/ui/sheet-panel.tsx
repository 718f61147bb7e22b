import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  BottomSheetTextInput,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { createContext, use, useRef, useState, type ReactElement } from 'react';
import { Platform, TextInput, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { TextInputContext } from '@/components/ui/input';
import type { SheetProps } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { GUTTER_PX } from '@/lib/theme';

const MAX_WIDTH_PX = 640;
const TALL = ['92%'];
const ANIMATION = { duration: 160 };

// The library's input throws on the web, where the browser makes room for the keyboard anyway.
const SHEET_INPUT = {
  Control:
    Platform.OS === 'web' ? TextInput : (BottomSheetTextInput as unknown as typeof TextInput),
};

// The library remounts its handle and footer if their components change, so these read a context.
const PanelContext = createContext<
  (SheetProps & { onFooterHeight: (height: number) => void }) | null
>(null);

const Background = ({ style }: BottomSheetBackgroundProps): ReactElement => (
  <View pointerEvents="none" style={style}>
    <View className="flex-1 rounded-t-3xl border border-b-0 border-border bg-background" />
  </View>
);

const Handle = (): ReactElement => {
  const { title, subtitle, header, onClose } = use(PanelContext)!;
  return (
    <View className="gap-2 px-4 pb-2 pt-2">
      <View className="h-1 w-10 self-center rounded-full bg-input" />
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text role="heading" aria-level={2} numberOfLines={2} className="text-xl font-bold">
            {title}
          </Text>
          {!!subtitle && <Text variant="muted">{subtitle}</Text>}
        </View>
        <IconButton icon={X} label="Close" onPress={onClose} />
      </View>
      {header}
    </View>
  );
};

const Footer = (props: BottomSheetFooterProps): ReactElement => {
  const { footer, onFooterHeight } = use(PanelContext)!;
  const { bottom } = useSafeAreaInsets();
  return (
    <BottomSheetFooter {...props}>
      <View
        onLayout={(event) => onFooterHeight(event.nativeEvent.layout.height)}
        className="gap-2 border-t border-border bg-card px-4 pt-3"
        style={{ paddingBottom: bottom + 12 }}
      >
        {footer}
      </View>
    </BottomSheetFooter>
  );
};

export const SheetPanel = (props: SheetProps): ReactElement => {
  const { onClose, footer, tall, children } = props;
  const sheet = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [footerHeight, onFooterHeight] = useState(72);

  const onSwipedAway = (): void => {
    // Comes back if its owner keeps it open, to ask about unsaved text.
    sheet.current?.snapToIndex(0);
    onClose();
  };

  return (
    <GestureHandlerRootView pointerEvents="box-none" style={{ flex: 1 }}>
      <PanelContext value={{ ...props, onFooterHeight }}>
        <TextInputContext value={SHEET_INPUT}>
          {/* A browser would scroll a merely hidden overflow to show an input focused mid-slide. */}
          <View pointerEvents="box-none" className="flex-1 web:[&>div]:!overflow-clip">
            <BottomSheet
              ref={sheet}
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              enablePanDownToClose
              enableContentPanningGesture={Platform.OS !== 'web'}
              enableDynamicSizing={!tall}
              snapPoints={tall ? TALL : undefined}
              animationConfigs={ANIMATION}
              topInset={insets.top + GUTTER_PX}
              keyboardBlurBehavior="restore"
              onClose={onSwipedAway}
              backgroundComponent={Background}
              handleComponent={Handle}
              footerComponent={footer ? Footer : undefined}
              style={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH_PX) / 2) }}
            >
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View
                  className="gap-4 px-4 pt-2"
                  style={{ paddingBottom: GUTTER_PX + (footer ? footerHeight : insets.bottom) }}
                >
                  {children}
                </View>
              </BottomSheetScrollView>
            </BottomSheet>
          </View>
        </TextInputContext>
      </PanelContext>
    </GestureHandlerRootView>
  );
};
