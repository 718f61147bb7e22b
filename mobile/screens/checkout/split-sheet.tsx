import {
  absolute,
  fromCents,
  LIMITS,
  splitEvenly,
  toCents,
  totalOf,
  ZERO,
  type Amount,
} from '@billiard-club/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { MoneyInput } from '@/components/form/typed-inputs';
import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip';
import { Sheet } from '@/components/ui/sheet';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { useBranch } from '@/hooks/use-me';
import { useMoney } from '@/hooks/use-money';
import type { PaymentSheetProps } from '@/screens/checkout/cash-sheet';
import { useMethods } from '@/screens/checkout/use-methods';

/** Parts start even. The last always takes what is left, so they add up to the cent. */
export const SplitSheet = ({ open, order, onClose, onPay }: PaymentSheetProps): ReactElement => {
  const money = useMoney();
  const { roundTo } = useBranch();
  const methods = useMethods(order.member !== null);
  const players = Math.min(LIMITS.payments, Math.max(2, order.session?.players ?? 2));
  const [count, setCount] = useState(players);
  const [typed, setTyped] = useState<Record<number, Amount | null>>({});
  const [chosen, setChosen] = useState<Record<number, number>>({});

  const first = splitEvenly(order.due, count, roundTo)
    .slice(0, -1)
    .map((even, index) => (index in typed ? (typed[index] ?? null) : even));
  const rest = toCents(order.due) - totalOf(first.map((amount) => ({ amount: amount ?? ZERO })));
  const amounts = [...first, fromCents(rest)];
  const payments = amounts.map((amount, index) => ({
    method: 'cash' as const,
    ...methods[chosen[index] ?? 0]?.value,
    amount: amount ?? ZERO,
  }));
  const disabled = rest < 0n || first.includes(null);
  const footer = (
    <Button
      size="lg"
      label={`Take ${money(order.due)}`}
      disabled={disabled}
      onPress={() => onPay(payments)}
    />
  );
  const recount = (next: number): void => {
    setCount(next);
    setTyped({});
  };

  return (
    <Sheet tall open={open} onClose={onClose} title="Split the bill" footer={footer}>
      <View className="flex-row items-center justify-between">
        <Text variant="strong">Parts</Text>
        <Stepper label="parts" value={count} min={2} max={LIMITS.payments} onChange={recount} />
      </View>
      {amounts.map((amount, index) => (
        <View key={`${count} ${index}`} className="gap-2 border-t border-border pt-3">
          {index < first.length ? (
            <MoneyInput
              label={`Part ${index + 1}`}
              value={amount}
              onChange={(next) => setTyped({ ...typed, [index]: next })}
            />
          ) : (
            <Text tabular variant={rest < 0n ? 'error' : 'strong'}>
              {rest < 0n ? 'The parts are over the bill by' : `Part ${count}, the rest:`}{' '}
              {money(fromCents(absolute(rest)))}
            </Text>
          )}
          <ChipGroup
            label={`Part ${index + 1} paid by`}
            options={methods.map(({ label }, value) => ({ label, value }))}
            value={chosen[index] ?? 0}
            onChange={(value) => setChosen({ ...chosen, [index]: value })}
          />
        </View>
      ))}
    </Sheet>
  );
};
