import { matchesSearch, stockLeft, type Product } from '@billiard-club/core';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { AddButton } from '@/components/ui/add-button';
import { Badge } from '@/components/ui/badge';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { SearchField } from '@/components/ui/search-field';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useRecords } from '@/hooks/use-catalogue';
import { useMoney } from '@/hooks/use-money';
import type { RouteProps } from '@/navigation/params';

import { CATEGORY_LABELS, joinDetails, sortByName } from './labels';

export const ProductsScreen = ({ navigation }: RouteProps<'Products'>): ReactElement => {
  const query = useRecords('products');
  const money = useMoney();
  const [search, setSearch] = useState('');
  const hasAny = !!query.data?.length;
  const found = sortByName(query.data ?? []).filter(({ name }) => matchesSearch(name, search));
  const archived = found.filter((product) => product.archived);
  const add = (): void => navigation.navigate('ProductForm');

  const row = (product: Product): ReactElement => {
    const left = product.archived ? null : stockLeft(product);
    const isLow = left !== null && left <= product.lowStockAt;
    return (
      <ListRow
        key={product.id}
        title={product.name}
        subtitle={joinDetails(
          money(product.price),
          CATEGORY_LABELS[product.category],
          left !== null && `${left} in stock`,
        )}
        trailing={
          isLow ? (
            <Badge tone={left ? 'accent' : 'destructive'} label={left ? 'Low' : 'Sold out'} />
          ) : undefined
        }
        onPress={() => navigation.navigate('ProductForm', { productId: product.id })}
      />
    );
  };

  return (
    <Screen
      title="Products"
      toolbar={
        hasAny && <SearchField label="Search products" value={search} onChangeText={setSearch} />
      }
      floating={hasAny && <AddButton label="Add product" onPress={add} />}
    >
      <QueryState query={query}>
        {() =>
          hasAny ? (
            <>
              {found.length === 0 && <Text variant="muted">No product has that name.</Text>}
              <View>{found.filter((product) => !product.archived).map(row)}</View>
              {archived.length > 0 && (
                <Section title="Archived">
                  <View>{archived.map(row)}</View>
                </Section>
              )}
            </>
          ) : (
            <EmptyState
              icon={CupSoda}
              title="No products yet"
              message="Add the drinks, snacks and equipment that you sell."
              action={{ label: 'Add product', onPress: add }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
};
