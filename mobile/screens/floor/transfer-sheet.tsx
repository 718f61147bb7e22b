import { byId, canTakePlay, type Rate, type Session, type Table } from '@billiard-club/core';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { confirm } from '@/components/ui/confirm';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { useCounter } from '@/hooks/use-counter';
import { useMoney } from '@/hooks/use-money';
import { act } from '@/screens/floor/act';
import { describeHold } from '@/screens/floor/table-looks';

export interface SessionSheetProps {
  session: Session;
  table: Table;
  onClose: () => void;
}

export const TransferSheet = ({ session, table, onClose }: SessionSheetProps): ReactElement => {
  const money = useMoney();
  const targets = useCounter((view) => view?.tables.filter(canTakePlay) ?? []);
  const rates = useCounter((view) => view?.rates) ?? [];
  const price = (rate?: Rate): string =>
    rate ? `${rate.name}, ${money(session.tier?.rateOverrides[rate.id] ?? rate.perHour)}/h` : '';
  const current = price(byId([...session.rates].reverse(), session.rateId));
  const transfer = async (target: Table): Promise<void> => {
    if (
      target.state === 'reserved' &&
      !(await confirm({
        title: `${target.name} is reserved`,
        message: describeHold(target, session.timeZone),
        confirmLabel: 'Transfer anyway',
      }))
    )
      return;
    const body = {
      tableVersion: table.version,
      toTableId: target.id,
      toTableVersion: target.version,
    };
    if (await act('transfer', body, session.id)) onClose();
  };
  return (
    <Sheet open title="Transfer to" subtitle={`Now on ${current}`} onClose={onClose}>
      <View>
        {targets.map((target) => (
          <ListRow
            key={target.id}
            title={target.state === 'reserved' ? `${target.name} (reserved)` : target.name}
            subtitle={
              target.rateId === session.rateId
                ? 'Same rate'
                : `Changes to ${price(byId(rates, target.rateId))}`
            }
            onPress={() => transfer(target)}
          />
        ))}
        {targets.length === 0 && (
          <EmptyState
            icon={LayoutGrid}
            title="No table is free"
            message="Try again when one has finished."
          />
        )}
      </View>
    </Sheet>
  );
};
