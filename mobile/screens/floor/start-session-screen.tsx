import {
  byId,
  COMMAND_SCHEMAS,
  isOccupied,
  LIMITS,
  TABLE_STATE_LABELS,
  toIso,
  type Table,
} from '@billiard-club/core';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import * as z from 'zod';

import { ChoiceField } from '@/components/form/choice-fields';
import { SubmitButton } from '@/components/form/submit-button';
import { TextField } from '@/components/form/text-field';
import { Screen } from '@/components/screen';
import { confirm } from '@/components/ui/confirm';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Stepper } from '@/components/ui/stepper';
import { useAppForm } from '@/hooks/use-app-form';
import { counterNow, runCommand, useCounter, type CounterView } from '@/hooks/use-counter';
import { useMoney } from '@/hooks/use-money';
import type { RouteProps } from '@/navigation/params';
import { NotOnFloor } from '@/screens/floor/counter-pending';
import { MemberRow } from '@/screens/floor/member-row';
import { describeHold, KIND_LABELS } from '@/screens/floor/table-looks';
import { TableStateActions } from '@/screens/floor/table-state-actions';

const startSchema = COMMAND_SCHEMAS.start
  .pick({ players: true, guestName: true, memberId: true, rateId: true, packageId: true })
  .extend({ minutesAgo: z.int() });
const EARLIER = [0, 5, 10, 15, 30].map((value) => ({
  value,
  label: value ? `${value} min ago` : 'Now',
}));

const mayStart = async (table: Table, timeZone: string): Promise<boolean> =>
  table.state !== 'reserved' ||
  confirm({
    title: `${table.name} is reserved`,
    message: describeHold(table, timeZone),
    confirmLabel: 'Start anyway',
  });

interface StartFormProps {
  table: Table;
  view: CounterView;
  onDone: () => void;
}

const StartForm = ({ table, view, onDone }: StartFormProps): ReactElement => {
  const money = useMoney();
  const { id: branchId, timeZone } = view.branch;
  const form = useAppForm({
    schema: startSchema,
    defaultValues: {
      players: 2,
      guestName: null,
      memberId: null,
      rateId: table.rateId,
      packageId: null,
      minutesAgo: 0,
    },
    askBeforeLeaving: false,
    onSubmit: async ({ minutesAgo, ...choices }) => {
      if (!(await mayStart(table, timeZone))) return;
      const startedAt = minutesAgo
        ? toIso(Date.parse(counterNow()) - minutesAgo * 60_000)
        : undefined;
      await runCommand('start', {
        ...choices,
        branchId,
        tableId: table.id,
        tableVersion: table.version,
        startedAt,
      });
      onDone();
    },
  });
  const member = byId(view.members, form.watch('memberId'));
  const tier = byId(view.tiers, member?.tierId);
  const rates = view.rates.map(({ id, name, perHour }) => ({
    value: id,
    label: `${name} · ${money((tier?.active && tier.rateOverrides[id]) || perHour)}/h`,
  }));
  const packages = view.packages.map(({ id, name, price }) => ({
    value: id,
    label: `${name} · ${money(price)}`,
  }));
  const status = [
    `${table.name}: ${TABLE_STATE_LABELS[table.state]}`,
    describeHold(table, timeZone),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Screen
      title="Start session"
      subtitle={`${table.name} · ${KIND_LABELS[table.kind]}`}
      footer={
        <SubmitButton
          form={form}
          size="lg"
          icon={Play}
          label="Start"
          disabled={table.state === 'out_of_service'}
        />
      }
    >
      {table.state !== 'free' && !form.submitting && <Notice tone="accent" message={status} />}
      {table.state !== 'out_of_service' && (
        <>
          <MemberRow
            name={member?.name}
            tier={tier}
            onPick={(picked) => form.setValue('memberId', picked?.id ?? null)}
          />
          {!member && (
            <TextField form={form} name="guestName" label="Guest name (optional)" nullable />
          )}
          <ChoiceField form={form} name="rateId" label="Rate" options={rates} />
          {packages.length > 0 && (
            <ChoiceField
              form={form}
              name="packageId"
              label="Package"
              options={[{ value: null, label: 'None' }, ...packages]}
            />
          )}
          <ListRow
            title="Players"
            trailing={
              <Stepper
                label="players"
                min={1}
                max={LIMITS.players}
                value={form.watch('players') ?? 2}
                onChange={(players) => form.setValue('players', players)}
              />
            }
          />
          <ChoiceField form={form} name="minutesAgo" label="Started" options={EARLIER} />
        </>
      )}
      {!isOccupied(table) && <TableStateActions table={table} onDone={onDone} />}
    </Screen>
  );
};

export const StartSessionScreen = ({
  route,
  navigation,
}: RouteProps<'StartSession'>): ReactElement => {
  const view = useCounter((counter) => counter);
  const table = byId(view?.tables ?? [], route.params.tableId);
  if (!view || !table)
    return <NotOnFloor title="Start session" message="This table is not on the Floor" />;
  return (
    <StartForm
      table={table}
      view={view}
      onDone={() => navigation.popTo('Tabs', { screen: 'Floor' })}
    />
  );
};
