import {
  countOf,
  matchesSearch,
  PRODUCT_CATEGORIES,
  type ProductCategory,
} from '@billiard-club/core';
import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/screen';
import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { SearchField } from '@/components/ui/search-field';
import { TileGrid } from '@/components/ui/tile-grid';
import { counterNow, useCounter } from '@/hooks/use-counter';
import { useBranch } from '@/hooks/use-me';
import { useMoney } from '@/hooks/use-money';
import { CounterPending } from '@/screens/checkout/counter-pending';
import { cartOrder, type Order } from '@/screens/checkout/order';
import { ProductTile } from '@/screens/checkout/product-tile';
import { EMPTY_CART, updateCart, useCart } from '@/stores/cart-store';

const CATEGORY_NAMES = { drink: 'Drinks', snack: 'Snacks', equipment: 'Equipment', other: 'Other' };
const NO_PRODUCTS = {
  title: 'Nothing to sell yet',
  message: 'Add drinks and snacks in Settings, under Products.',
};
const NO_MATCH = { title: 'No product matches', message: 'Try another name or category.' };

const CartBar = ({ order }: { order: Order }): ReactElement => {
  const navigation = useNavigation();
  const money = useMoney();
  const branchId = useBranch().id;
  const count = countOf(order.items);
  return (
    <>
      {order.problems.map((problem) => (
        <Notice key={problem} tone="destructive" message={problem} />
      ))}
      <View className="flex-row gap-2">
        <Button variant="outline" label="Clear" onPress={() => updateCart(branchId, EMPTY_CART)} />
        <Button
          size="lg"
          className="flex-1"
          label={`Checkout ${count} ${count === 1 ? 'item' : 'items'}, ${money(order.due)}`}
          disabled={order.problems.length > 0}
          onPress={() => navigation.navigate('Checkout')}
        />
      </View>
    </>
  );
};

export const RetailScreen = (): ReactElement => {
  const navigation = useNavigation();
  const view = useCounter((state) => state);
  const cart = useCart(useBranch().id);
  const [search, setSearch] = useState('');
  const [category, setCategory] = useState<ProductCategory | 'all'>('all');
  if (!view) return <CounterPending title="Retail" />;

  const order = cartOrder(view, cart, counterNow());
  const products = view.products.filter((product) => !product.archived);
  // By name, so that a tile stays where the thumb expects it.
  const shown = products
    .filter((product) => category === 'all' || product.category === category)
    .filter((product) => matchesSearch(product.name, search))
    .sort((a, b) => a.name.localeCompare(b.name));
  const categories = PRODUCT_CATEGORIES.filter((value) =>
    products.some((product) => product.category === value),
  ).map((value) => ({ value, label: CATEGORY_NAMES[value] }));
  const toolbar = products.length > 0 && (
    <>
      <SearchField label="Search products" value={search} onChangeText={setSearch} />
      <ChipGroup<ProductCategory | 'all'>
        label="Category"
        layout="scroll"
        options={[{ value: 'all', label: 'All' }, ...categories]}
        value={category}
        onChange={setCategory}
      />
    </>
  );

  return (
    <Screen
      title="Retail"
      width="wide"
      toolbar={toolbar}
      actions={
        <IconButton
          icon={ReceiptText}
          label="Today's receipts"
          onPress={() => navigation.navigate('Receipts')}
        />
      }
      footer={order.items.length > 0 && <CartBar order={order} />}
    >
      {shown.length === 0 ? (
        <EmptyState icon={ShoppingBasket} {...(products.length === 0 ? NO_PRODUCTS : NO_MATCH)} />
      ) : (
        <TileGrid
          items={shown}
          keyOf={(product) => product.id}
          renderTile={(product) => (
            <ProductTile product={product} qty={countOf(cart.lines, product.id)} />
          )}
        />
      )}
    </Screen>
  );
};
