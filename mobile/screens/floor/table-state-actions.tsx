import type { Table } from '@billiard-club/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { act } from '@/screens/floor/act';
import { HoldTableSheet } from '@/screens/floor/hold-table-sheet';
import { STATE_ICONS } from '@/screens/floor/table-looks';

/** Reserves a table, takes it out of service, or frees it again. */
export const TableStateActions = ({
  table,
  onDone,
}: {
  table: Table;
  onDone: () => void;
}): ReactElement => {
  const [holding, setHolding] = useState<'reserved' | 'out_of_service' | null>(null);
  const free = async (): Promise<void> => {
    if (await act('tableState', { state: 'free', tableVersion: table.version }, table.id)) onDone();
  };
  return (
    <View className="mt-auto flex-row gap-2">
      {table.state === 'free' ? (
        <>
          <Button
            className="flex-1"
            size="sm"
            variant="outline"
            icon={STATE_ICONS.reserved}
            label="Reserve"
            onPress={() => setHolding('reserved')}
          />
          <Button
            className="flex-1"
            size="sm"
            variant="outline"
            icon={STATE_ICONS.out_of_service}
            label="Out of service"
            onPress={() => setHolding('out_of_service')}
          />
        </>
      ) : (
        <Button
          className="flex-1"
          variant="outline"
          label={table.state === 'reserved' ? 'Cancel reservation' : 'Put back in service'}
          onPress={free}
        />
      )}
      {holding && (
        <HoldTableSheet
          table={table}
          state={holding}
          onClose={() => setHolding(null)}
          onDone={() => {
            setHolding(null);
            onDone();
          }}
        />
      )}
    </View>
  );
};
