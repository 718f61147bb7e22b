import {
  byId,
  canReopen,
  formatClock,
  isOpen,
  isUnpaid,
  TABLE_STATE_LABELS,
  type Session,
  type Table,
} from '@billiard-club/core';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Undo from 'lucide-react-native/icons/undo';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/screen';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { useCounter } from '@/hooks/use-counter';
import { useCan } from '@/hooks/use-me';
import { useMoney } from '@/hooks/use-money';
import { TABLE_STATE_COLOURS } from '@/lib/theme';
import type { RouteProps } from '@/navigation/params';
import { act } from '@/screens/floor/act';
import { AddItemsSheet } from '@/screens/floor/add-items-sheet';
import { BillBreakdown } from '@/screens/floor/bill-breakdown';
import { NotOnFloor } from '@/screens/floor/counter-pending';
import { LiveFigures } from '@/screens/floor/live-figures';
import { SessionOptions } from '@/screens/floor/session-options';
import { customerName } from '@/screens/floor/session-status';
import { SessionTimeline } from '@/screens/floor/session-timeline';
import { useStopAndBill } from '@/screens/floor/use-stop-and-bill';

interface SessionProps {
  session: Session;
  table: Table;
}

const SessionClock = ({ session }: { session: Session }): ReactElement => {
  const state = session.status === 'running' ? 'in_play' : 'paused';
  const { fill, text: color } = TABLE_STATE_COLOURS[isOpen(session) ? state : 'out_of_service'];
  return (
    <View
      testID="session-clock"
      className="items-center gap-1 rounded-xl border-4 border-black/25 p-4"
      style={{ backgroundColor: fill }}
    >
      <Text variant="label" style={{ color }}>
        {isOpen(session) ? TABLE_STATE_LABELS[state] : 'Stopped, not paid'}
      </Text>
      <LiveFigures large session={session} color={color} />
    </View>
  );
};

const SessionItems = ({
  session,
  editable,
}: {
  session: Session;
  editable: boolean;
}): ReactElement => {
  const money = useMoney();
  return (
    <Section title="Items">
      <View>
        {session.items.map(({ productId, name, qty, unitPrice }) => (
          <ListRow
            key={`${productId} ${unitPrice}`}
            title={name}
            subtitle={`${qty} × ${money(unitPrice)}`}
            trailing={
              editable && (
                <Stepper
                  label={name}
                  value={qty}
                  onChange={(next) => act('items', { productId, qty: next - qty }, session.id)}
                />
              )
            }
          />
        ))}
      </View>
    </Section>
  );
};

const PayButton = ({ session, table }: { session: Session; table?: Table }): ReactElement => {
  const stopAndBill = useStopAndBill();
  return (
    <Button
      size="lg"
      label={isOpen(session) ? 'Stop and bill' : 'Take payment'}
      onPress={() => stopAndBill(session, table)}
    />
  );
};

const SessionFooter = ({ session, table }: SessionProps): ReactElement => {
  const [adding, setAdding] = useState(false);
  const isPaused = session.status === 'paused';
  const run = (type: 'pause' | 'resume' | 'reopen'): Promise<boolean> =>
    act(type, { tableVersion: table.version }, session.id);
  return (
    <>
      <View className="flex-row gap-2">
        {isOpen(session) && (
          <Button
            className="flex-1"
            variant="outline"
            icon={isPaused ? Play : Pause}
            label={isPaused ? 'Resume' : 'Pause'}
            onPress={() => run(isPaused ? 'resume' : 'pause')}
          />
        )}
        {canReopen(session, table) && (
          <Button
            className="flex-1"
            variant="outline"
            icon={Undo}
            label="Undo stop"
            onPress={() => run('reopen')}
          />
        )}
        <Button
          className="flex-1"
          variant="outline"
          icon={Plus}
          label="Add items"
          onPress={() => setAdding(true)}
        />
      </View>
      <PayButton session={session} table={table} />
      {adding && <AddItemsSheet session={session} onClose={() => setAdding(false)} />}
    </>
  );
};

export const SessionScreen = ({ route }: RouteProps<'Session'>): ReactElement => {
  const canRun = useCan('sessions.run');
  const session = useCounter((view) => byId(view?.sessions ?? [], route.params.sessionId));
  const table = useCounter((view) => byId(view?.tables ?? [], session?.tableId));
  if (!session || !(isOpen(session) || isUnpaid(session)))
    return <NotOnFloor title="Session" message="This session has been paid or voided" />;
  const since = `From ${formatClock(session.startedAt, session.timeZone)}`;
  return (
    <Screen
      title={session.tableName}
      subtitle={[customerName(session), since].filter(Boolean).join(' · ')}
      footer={
        table && canRun ? (
          <SessionFooter session={session} table={table} />
        ) : (
          isUnpaid(session) && <PayButton session={session} />
        )
      }
    >
      <SessionClock session={session} />
      {session.items.length > 0 && <SessionItems session={session} editable={canRun} />}
      <BillBreakdown session={session} />
      {canRun && table && <SessionOptions session={session} table={table} />}
      <SessionTimeline session={session} />
    </Screen>
  );
};
