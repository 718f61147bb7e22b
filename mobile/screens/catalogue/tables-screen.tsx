import { byId, type Table } from '@billiard-club/core';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { AddButton } from '@/components/ui/add-button';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { orderTables, useRecords } from '@/hooks/use-catalogue';
import { useMoney } from '@/hooks/use-money';
import type { RouteProps } from '@/navigation/params';

import { hourlyPrice, joinDetails, KIND_LABELS } from './labels';
import { showFailure } from './record-actions';

const ReorderList = ({ tables }: { tables: Table[] }): ReactElement => {
  const [saving, setSaving] = useState(false);
  const move = async (table: Table, to: number): Promise<void> => {
    const order = tables.filter((other) => other !== table);
    order.splice(to, 0, table);
    setSaving(true);
    await orderTables(order).catch(showFailure);
    setSaving(false);
  };
  return (
    <View>
      {tables.map((table, index) => (
        <ListRow
          key={table.id}
          title={table.name}
          subtitle={KIND_LABELS[table.kind]}
          trailing={
            <>
              <IconButton
                icon={ArrowUp}
                label={`Move ${table.name} up`}
                disabled={saving || index === 0}
                onPress={() => move(table, index - 1)}
              />
              <IconButton
                icon={ArrowDown}
                label={`Move ${table.name} down`}
                disabled={saving || index === tables.length - 1}
                onPress={() => move(table, index + 1)}
              />
            </>
          }
        />
      ))}
    </View>
  );
};

export const TablesScreen = ({ navigation }: RouteProps<'Tables'>): ReactElement => {
  const query = useRecords('tables');
  const rates = useRecords('rates').data ?? [];
  const money = useMoney();
  const [reordering, setReordering] = useState(false);
  const tables = [...(query.data ?? [])].sort((a, b) => a.sortOrder - b.sortOrder);
  const active = tables.filter((table) => !table.archived);
  const archived = tables.filter((table) => table.archived);
  const add = (): void => navigation.navigate('TableForm');

  const row = (table: Table): ReactElement => {
    const rate = byId(rates, table.rateId);
    return (
      <ListRow
        key={table.id}
        title={table.name}
        subtitle={joinDetails(KIND_LABELS[table.kind], rate && hourlyPrice(rate, money))}
        onPress={() => navigation.navigate('TableForm', { tableId: table.id })}
      />
    );
  };

  return (
    <Screen
      title="Tables"
      actions={
        active.length > 1 && (
          <Button
            size="sm"
            variant="outline"
            label={reordering ? 'Done' : 'Reorder'}
            onPress={() => setReordering(!reordering)}
          />
        )
      }
      floating={active.length > 0 && !reordering && <AddButton label="Add table" onPress={add} />}
    >
      <QueryState query={query}>
        {() => (
          <>
            {active.length === 0 && (
              <EmptyState
                icon={LayoutGrid}
                title="No tables on the Floor"
                message="Add one, or a whole row at once."
                action={{ label: 'Add table', onPress: add }}
              />
            )}
            {reordering ? <ReorderList tables={active} /> : <View>{active.map(row)}</View>}
            {archived.length > 0 && !reordering && (
              <Section title="Archived">
                <View>{archived.map(row)}</View>
              </Section>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
};
