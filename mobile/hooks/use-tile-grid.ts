import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { GAP_PX, GUTTER_PX } from '@/lib/theme';

export interface TileGridLayout {
  columns: number;
  tileWidth: number;
  /** Give this to the view that the tiles fill, inside any padding. */
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Two columns on a phone, and more as the space grows. */
export const useTileGrid = (minTileWidth = 170): TileGridLayout => {
  const window = useWindowDimensions();
  const [measured, setMeasured] = useState<number | null>(null);
  const width = measured ?? window.width - 2 * GUTTER_PX;
  const columns = Math.max(2, Math.floor((width + GAP_PX) / (minTileWidth + GAP_PX)));

  return {
    columns,
    // One spare pixel, since a browser reports a fractional width rounded up.
    tileWidth: Math.floor((width - 1 - GAP_PX * (columns - 1)) / columns),
    onLayout: ({ nativeEvent: { layout } }) => {
      // A screen hidden behind another measures as zero on the web.
      if (layout.width > 0) setMeasured(layout.width);
    },
  };
};

/** True on a tablet or till, where two panes fit side by side. */
export const useIsWide = (): boolean => useWindowDimensions().width >= 768;
