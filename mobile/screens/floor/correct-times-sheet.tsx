import { formatClock, isOpen } from '@billiard-club/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import * as z from 'zod';

import { SubmitButton } from '@/components/form/submit-button';
import { TimeField } from '@/components/form/typed-fields';
import { Sheet } from '@/components/ui/sheet';
import { useAppForm } from '@/hooks/use-app-form';
import { act } from '@/screens/floor/act';
import { clockAfter, clockNear } from '@/screens/floor/session-status';
import type { SessionSheetProps } from '@/screens/floor/transfer-sheet';

const timesSchema = z.object({
  start: z.string({ error: 'Enter the start time' }),
  stop: z.string().nullable(),
});

export const CorrectTimesSheet = ({ session, table, onClose }: SessionSheetProps): ReactElement => {
  const { timeZone } = session;
  const [shown] = useState({
    start: formatClock(session.startedAt, timeZone),
    stop: session.endedAt && formatClock(session.endedAt, timeZone),
  });
  const form = useAppForm({
    schema: timesSchema,
    defaultValues: shown,
    onSubmit: async ({ start, stop }) => {
      // An untouched time is left out, so that it keeps its seconds.
      const startedAt =
        start === shown.start ? undefined : clockNear(start, session.startedAt, timeZone);
      const endedAt =
        stop && stop !== shown.stop
          ? clockAfter(stop, startedAt ?? session.startedAt, timeZone)
          : undefined;
      const body = { startedAt, endedAt, tableVersion: table.version };
      if (!(startedAt ?? endedAt) || (await act('correct', body, session.id))) onClose();
    },
  });
  return (
    <Sheet
      open
      title="Correct the times"
      subtitle={isOpen(session) ? 'Leave the stop blank if they are still playing' : undefined}
      onClose={() => form.leave(onClose)}
      footer={<SubmitButton form={form} label="Save times" />}
    >
      <View className="gap-4">
        <TimeField form={form} name="start" label="Started at" />
        <TimeField form={form} name="stop" label="Stopped at" />
      </View>
    </Sheet>
  );
};
