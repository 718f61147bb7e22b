import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useTileGrid } from '@/hooks/use-tile-grid';

interface TileGridProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderTile: (item: Item) => ReactNode;
  minTileWidth?: number;
}

/** Draws every tile. For hundreds, give `useTileGrid`'s columns to a `FlatList`. */
export const TileGrid = <Item,>({
  items,
  keyOf,
  renderTile,
  minTileWidth,
}: TileGridProps<Item>): ReactElement => {
  const { tileWidth, onLayout } = useTileGrid(minTileWidth);
  return (
    <View onLayout={onLayout} className="flex-row flex-wrap gap-3">
      {items.map((item) => (
        <View key={keyOf(item)} style={{ width: tileWidth }}>
          {renderTile(item)}
        </View>
      ))}
    </View>
  );
};
