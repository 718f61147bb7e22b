import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, View } from 'react-native';

import { cancelQuestion } from '@/components/ui/confirm';
import { lazyComponent, LoadingOrRetry } from '@/components/ui/lazy';
import { OverlayHost } from '@/components/ui/overlay-host';

export interface SheetProps {
  open: boolean;
  /** Asked for by Close, Escape, Back, a swipe down or a tap outside. It may leave `open` true. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Pinned under the title, such as a search field. */
  header?: ReactNode;
  /** Pinned under the thumb. */
  footer?: ReactNode;
  /** Nearly full height, for a list that shrinks as it is searched. Otherwise it fits its content. */
  tall?: boolean;
  children: ReactNode;
}

const PendingPanel = ({ retry }: { retry?: () => void }): ReactElement => (
  <View className="mt-auto rounded-t-3xl bg-background">
    <LoadingOrRetry retry={retry} />
  </View>
);

// The sheet library brings Reanimated and Gesture Handler, which the Floor does not wait for.
const SheetPanel = lazyComponent<SheetProps>(
  async () => (await import('@/components/ui/sheet-panel')).SheetPanel,
  PendingPanel,
);

export const preloadSheet = SheetPanel.preload;

/**
 * A modal rather than a portal holds the sheet: its content keeps the screen's navigation and form,
 * inputs update in the same render, and focus, Escape and Back come from the platform.
 */
export const Sheet = (props: SheetProps): ReactElement | null => {
  if (!props.open) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => cancelQuestion() || props.onClose()}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => props.onClose()}
        className="absolute inset-0 bg-black/50"
      />
      <SheetPanel {...props} />
      <OverlayHost inSheet />
    </Modal>
  );
};
