import { byId, isOccupied, TABLE_KINDS, type Table, type TableKind } from '@billiard-club/core';
import { useNavigation } from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState, type ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { ChipGroup } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { TileGrid } from '@/components/ui/tile-grid';
import { useCounter } from '@/hooks/use-counter';
import { useCan } from '@/hooks/use-me';
import { AddItemsSheet } from '@/screens/floor/add-items-sheet';
import { CounterPending } from '@/screens/floor/counter-pending';
import { TableCard } from '@/screens/floor/table-card';
import { KIND_LABELS } from '@/screens/floor/table-looks';
import { UnpaidStrip } from '@/screens/floor/unpaid-strip';

const NoTables = (): ReactElement => {
  const navigation = useNavigation();
  return useCan('tables.edit') ? (
    <EmptyState
      icon={LayoutGrid}
      title="No tables yet"
      message="Give a table a name and an hourly price, and it is ready to play."
      action={{ label: 'Add your first table', onPress: () => navigation.navigate('TableForm') }}
    />
  ) : (
    <EmptyState
      icon={LayoutGrid}
      title="No tables yet"
      message="Ask a manager to add the tables."
    />
  );
};

const summarise = (tables: readonly Table[]): string =>
  `${tables.filter(isOccupied).length} in use · ${tables.filter(({ state }) => state === 'free').length} free`;

export const FloorScreen = (): ReactElement => {
  const [kind, setKind] = useState<TableKind | null>(null);
  const [addingTo, setAddingTo] = useState<string | null>(null);
  const tables = useCounter((view) => view?.tables.filter(({ archived }) => !archived));
  const adding = useCounter((view) => byId(view?.sessions ?? [], addingTo));
  if (!tables?.length)
    return (
      <Screen title="Floor" width="full">
        {tables ? <NoTables /> : <CounterPending />}
      </Screen>
    );

  const kinds = TABLE_KINDS.filter((each) => tables.some((table) => table.kind === each));
  const filter = kinds.length > 1 && kind && kinds.includes(kind) ? kind : null;
  const options = [
    { value: null, label: 'All' },
    ...kinds.map((value) => ({ value, label: KIND_LABELS[value] })),
  ];
  return (
    <Screen
      title="Floor"
      subtitle={summarise(tables)}
      width="full"
      toolbar={
        kinds.length > 1 && (
          <ChipGroup
            label="Table type"
            layout="scroll"
            options={options}
            value={filter}
            onChange={setKind}
          />
        )
      }
    >
      <UnpaidStrip />
      <TileGrid
        items={tables.filter((table) => !filter || table.kind === filter)}
        keyOf={(table) => table.id}
        renderTile={(table) => <TableCard table={table} onAddItems={setAddingTo} />}
      />
      {adding && <AddItemsSheet session={adding} onClose={() => setAddingTo(null)} />}
    </Screen>
  );
};
