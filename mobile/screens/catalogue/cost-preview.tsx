import {
  addDays,
  computeBill,
  formatDuration,
  fromWallClock,
  toIso,
  wallClock,
  WEEKDAY_NAMES,
  type RateCreate,
} from '@billiard-club/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { NumberInput, TimeInput } from '@/components/form/typed-inputs';
import { Card } from '@/components/ui/card';
import { ChipGroup } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { counterNow } from '@/hooks/use-counter';
import { useBranch } from '@/hooks/use-me';
import { useMoney } from '@/hooks/use-money';

const LONGEST_MIN = 1440;

/** Prices a trial session on the rate as typed so far; `rate` is left out while it is incomplete. */
export const CostPreview = ({ rate }: { rate: RateCreate | undefined }): ReactElement => {
  const { timeZone } = useBranch();
  const money = useMoney();
  const [today] = useState(() => wallClock(counterNow(), timeZone).date);
  const [date, setDate] = useState(today);
  const [from, setFrom] = useState<string | null>('19:00');
  const [minutes, setMinutes] = useState<number | null>(60);
  const week = WEEKDAY_NAMES.map((_, index) => addDays(today, index)).map((value) => ({
    value,
    label: WEEKDAY_NAMES[new Date(value).getUTCDay()] ?? value,
  }));

  const start = from && fromWallClock(date, from, timeZone);
  const bill =
    rate && start && minutes && minutes <= LONGEST_MIN
      ? computeBill({
          timeZone,
          rates: [{ ...rate, id: 'trial' }],
          events: [{ type: 'start', at: start, rateId: 'trial' }],
          now: toIso(Date.parse(start) + minutes * 60_000),
        })
      : null;

  return (
    <Card className="gap-3">
      <Text variant="heading">What would this cost?</Text>
      <ChipGroup label="Day of play" options={week} value={date} onChange={setDate} />
      <View className="flex-row gap-3">
        <TimeInput label="Starting at" value={from} onChange={setFrom} className="flex-1" />
        <NumberInput
          label="Playing for"
          unit="min"
          value={minutes}
          onChange={setMinutes}
          className="flex-1"
        />
      </View>
      {bill ? (
        <View aria-live="polite" className="flex-row items-center justify-between gap-3">
          <Text variant="muted" className="flex-1">
            Billed as {formatDuration(bill.billedMinutes * 60)}
          </Text>
          <Text tabular variant="title">
            {money(bill.tableCharge)}
          </Text>
        </View>
      ) : (
        <Text variant="muted">
          {rate
            ? 'Enter a start, and up to 1,440 minutes.'
            : 'Complete the rate above to see a price.'}
        </Text>
      )}
    </Card>
  );
};
