import { outOfStock, stockLeft, type Product } from '@billiard-club/core';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { useMoney } from '@/hooks/use-money';
import { cn } from '@/lib/cn';
import { addToCart } from '@/stores/cart-store';

export const ProductTile = ({ product, qty }: { product: Product; qty: number }): ReactElement => {
  const money = useMoney();
  const { id, branchId, name } = product;
  const left = stockLeft(product);
  const add = (): void =>
    left === 0
      ? toast.error(outOfStock(id, 0).message, { detail: name })
      : addToCart(branchId, id, 1);

  return (
    <View className="grow">
      <Pressable
        role="button"
        onPress={add}
        className={cn(
          'min-h-28 grow justify-between gap-2 rounded-xl border p-3 active:opacity-70',
          qty > 0 ? 'border-primary bg-primary-soft' : 'border-border bg-card',
          left === 0 && 'bg-muted',
        )}
      >
        <Text
          variant="strong"
          numberOfLines={3}
          className={cn(qty > 0 && 'pr-10', left === 0 && 'text-muted-foreground')}
        >
          {name}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-1">
          <Text tabular variant="heading">
            {(qty > 0 ? `${qty} × ` : '') + money(product.price)}
          </Text>
          {left !== null && left <= product.lowStockAt && (
            <Badge
              tone={left === 0 ? 'neutral' : 'accent'}
              label={left === 0 ? 'Out of stock' : `${left} left`}
            />
          )}
        </View>
      </Pressable>
      {qty > 0 && (
        <View className="absolute right-1.5 top-1.5">
          <IconButton
            repeatable
            icon={Minus}
            label={`Fewer ${name}`}
            onPress={() => addToCart(branchId, id, -1)}
          />
        </View>
      )}
    </View>
  );
};
