import { byId, isOpen, TABLE_STATE_LABELS, type Table } from '@billiard-club/core';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useCounter } from '@/hooks/use-counter';
import { useBranch, useCan } from '@/hooks/use-me';
import { useSinglePress } from '@/hooks/use-single-press';
import { TABLE_STATE_COLOURS } from '@/lib/theme';
import { LiveFigures } from '@/screens/floor/live-figures';
import { customerName } from '@/screens/floor/session-status';
import { describeHold, KIND_LABELS, STATE_ICONS } from '@/screens/floor/table-looks';
import { useStopAndBill } from '@/screens/floor/use-stop-and-bill';

const POCKETS = [
  'left-0.5 top-0.5',
  'right-0.5 top-0.5',
  'bottom-0.5 left-0.5',
  'bottom-0.5 right-0.5',
];

interface ShortcutProps {
  label: string;
  tableName: string;
  color: string;
  onPress: () => unknown;
}

const Shortcut = ({ label, tableName, color, onPress }: ShortcutProps): ReactElement => {
  const { press, locked } = useSinglePress(onPress);
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${tableName}`}
      disabled={locked}
      onPress={press}
      className="min-h-11 flex-1 items-center justify-center rounded-lg bg-black/15 px-2 active:opacity-70"
    >
      <Text className="text-center text-sm font-semibold leading-4" style={{ color }}>
        {label}
      </Text>
    </Pressable>
  );
};

interface TableCardProps {
  table: Table;
  onAddItems: (sessionId: string) => void;
}

const TableTile = ({ table, onAddItems }: TableCardProps): ReactElement => {
  const navigation = useNavigation();
  const { session, rate, unsent } = useCounter((view) => ({
    session: view?.sessions.find((each) => each.tableId === table.id && isOpen(each)),
    rate: byId(view?.rates ?? [], table.rateId),
    unsent: view?.unsentIds.includes(table.id),
  }));
  const canRun = useCan('sessions.run');
  const { timeZone } = useBranch();
  const stopAndBill = useStopAndBill();
  const { press, locked } = useSinglePress(() =>
    session
      ? navigation.navigate('Session', { sessionId: session.id })
      : navigation.navigate('StartSession', { tableId: table.id }),
  );
  const { fill, text: color } = TABLE_STATE_COLOURS[table.state];
  const note = session ? customerName(session) : describeHold(table, timeZone) || rate?.name;

  return (
    <View
      testID={`table-${table.name}`}
      className="min-h-40 grow rounded-xl border-4 border-black/25"
      style={{ backgroundColor: fill }}
    >
      {POCKETS.map((place) => (
        <View key={place} className={`absolute h-2 w-2 rounded-full bg-black/40 ${place}`} />
      ))}
      <Pressable
        role="button"
        disabled={locked || (!session && !canRun)}
        onPress={press}
        className="grow gap-1 px-3 pb-2 pt-2.5 active:opacity-70"
      >
        <Text variant="heading" numberOfLines={2} className="font-bold" style={{ color }}>
          {table.name}
        </Text>
        <View className="flex-row items-center gap-1">
          <Icon as={STATE_ICONS[table.state]} size={14} color={color} />
          <Text
            variant="label"
            className="shrink"
            style={{ color }}
          >{`${TABLE_STATE_LABELS[table.state]} · ${KIND_LABELS[table.kind]}`}</Text>
        </View>
        <View className="mt-auto">
          {session && <LiveFigures session={session} color={color} />}
          {!!note && (
            <Text numberOfLines={session ? 1 : 2} className="text-sm" style={{ color }}>
              {note}
            </Text>
          )}
          {unsent && (
            <Text className="text-xs italic" style={{ color }}>
              Not sent yet
            </Text>
          )}
        </View>
      </Pressable>
      {session && canRun && (
        <View className="flex-row gap-1.5 px-2.5 pb-2.5">
          <Shortcut
            label="Add items"
            tableName={table.name}
            color={color}
            onPress={() => onAddItems(session.id)}
          />
          <Shortcut
            label="Stop and bill"
            tableName={table.name}
            color={color}
            onPress={() => stopAndBill(session, table)}
          />
        </View>
      )}
    </View>
  );
};

export const TableCard = memo(TableTile);
