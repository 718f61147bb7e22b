import { canTakePlay } from '@billiard-club/core';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useCounter } from '@/hooks/use-counter';

interface MoveSheetProps {
  open: boolean;
  onClose: () => void;
  onPick: (tableId: string) => unknown;
}

export const MoveSheet = ({ open, onClose, onPick }: MoveSheetProps): ReactElement => {
  const tables = useCounter((view) => view?.tables.filter(canTakePlay) ?? []);
  return (
    <Sheet open={open} onClose={onClose} title="Move to another table">
      {tables.length === 0 && <Text variant="muted">No table is free. Try again when one is.</Text>}
      {tables.map(({ id, name }) => (
        <ListRow key={id} title={name} onPress={() => onPick(id)} />
      ))}
    </Sheet>
  );
};
