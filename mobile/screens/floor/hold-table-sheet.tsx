import { COMMAND_SCHEMAS, type Table } from '@billiard-club/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import * as z from 'zod';

import { SubmitButton } from '@/components/form/submit-button';
import { TextField } from '@/components/form/text-field';
import { TimeField } from '@/components/form/typed-fields';
import { Sheet } from '@/components/ui/sheet';
import { useAppForm } from '@/hooks/use-app-form';
import { counterNow, runCommand } from '@/hooks/use-counter';
import { useBranch } from '@/hooks/use-me';
import { clockAfter } from '@/screens/floor/session-status';

const holdSchema = COMMAND_SCHEMAS.tableState
  .pick({ note: true })
  .extend({ time: z.string().nullable() });

interface HoldTableSheetProps {
  table: Table;
  state: 'reserved' | 'out_of_service';
  onClose: () => void;
  onDone: () => void;
}

export const HoldTableSheet = ({
  table,
  state,
  onClose,
  onDone,
}: HoldTableSheetProps): ReactElement => {
  const { timeZone } = useBranch();
  const isReserving = state === 'reserved';
  const form = useAppForm({
    schema: holdSchema,
    defaultValues: { note: '', time: null },
    onSubmit: async ({ note, time }) => {
      const reservedFor = time && clockAfter(time, counterNow(), timeZone);
      await runCommand(
        'tableState',
        { state, note, reservedFor, tableVersion: table.version },
        table.id,
      );
      onDone();
    },
  });
  return (
    <Sheet
      open
      title={isReserving ? `Reserve ${table.name}` : `Take ${table.name} out of service`}
      onClose={() => form.leave(onClose)}
      footer={<SubmitButton form={form} label={isReserving ? 'Reserve' : 'Mark out of service'} />}
    >
      <View className="gap-4">
        <TextField form={form} name="note" label={isReserving ? 'Name or note' : 'What is wrong'} />
        {isReserving && <TimeField form={form} name="time" label="Time" />}
      </View>
    </Sheet>
  );
};
