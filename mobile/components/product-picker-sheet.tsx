import { matchesSearch, stockLeft, type Product } from '@billiard-club/core';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useCounter } from '@/hooks/use-counter';
import { useMoney } from '@/hooks/use-money';

const SHOWN_PRODUCTS = 50;

interface ProductPickerSheetProps {
  open: boolean;
  onClose: () => void;
  /** A tap on a row picks and closes; its plus button picks and stays, for a round. */
  onPick: (product: Product) => unknown;
  subtitle?: string;
}

const describeStock = (product: Product): string | undefined => {
  const left = stockLeft(product);
  if (left === 0) return 'Out of stock';
  return left !== null && left <= product.lowStockAt ? `${left} left` : undefined;
};

const ProductPicker = ({ onClose, onPick, subtitle }: ProductPickerSheetProps): ReactElement => {
  const [search, setSearch] = useState('');
  const money = useMoney();
  const products = useCounter((view) => view?.products) ?? [];
  const found = products.filter(({ name, archived }) => !archived && matchesSearch(name, search));
  return (
    <Sheet
      open
      tall
      title="Add items"
      subtitle={subtitle}
      onClose={onClose}
      header={<SearchField label="Search products" value={search} onChangeText={setSearch} />}
      footer={<Button label="Done" variant="outline" onPress={onClose} />}
    >
      <View>
        {found.slice(0, SHOWN_PRODUCTS).map((product) => (
          <View key={product.id} className="flex-row items-center gap-3 border-b border-border">
            <ListRow
              className="flex-1 border-b-0"
              title={product.name}
              subtitle={describeStock(product)}
              value={money(product.price)}
              trailing={null}
              disabled={stockLeft(product) === 0}
              onPress={() => {
                onClose();
                onPick(product);
              }}
            />
            <IconButton
              icon={Plus}
              label={`Add ${product.name} and keep choosing`}
              disabled={stockLeft(product) === 0}
              onPress={() => onPick(product)}
            />
          </View>
        ))}
        {found.length > SHOWN_PRODUCTS && (
          <Text variant="muted" className="py-3">
            Search to find the rest.
          </Text>
        )}
        {found.length === 0 && (
          <EmptyState
            icon={CupSoda}
            title="No products found"
            message={
              search ? 'Try fewer letters.' : 'Add drinks and snacks in Settings, under Products.'
            }
          />
        )}
      </View>
    </Sheet>
  );
};

export const ProductPickerSheet = (props: ProductPickerSheetProps): ReactElement | null =>
  props.open ? <ProductPicker {...props} /> : null;
