import { parseTypedAmount, type Amount } from '@billiard-club/core';
import type { ReactElement } from 'react';

import { TypedInput, type TypedInputProps } from '@/components/form/typed-input';
import { useOrganisation } from '@/hooks/use-me';
import { useMoney } from '@/hooks/use-money';
import { DEVICE_LOCALE } from '@/lib/locale';
import { readClock, readWholeNumber, type Reading } from '@/lib/typed-values';

const readAmount = (typed: string): Reading<Amount> => {
  const result = parseTypedAmount(typed, DEVICE_LOCALE);
  return 'amount' in result ? { value: result.amount } : result;
};

const readPercent = (typed: string): Reading<string> => {
  const result = readAmount(typed.replace('%', ''));
  return 'value' in result && Number(result.value) <= 100
    ? { value: String(Number(result.value)) }
    : { problem: 'Enter a percentage from 0 to 100' };
};

/** Shows the amount as it was read, so "1,250" can never be a surprise. */
export const MoneyInput = (props: TypedInputProps<Amount>): ReactElement => {
  const money = useMoney();
  const { currency } = useOrganisation();
  return (
    <TypedInput inputMode="decimal" unit={currency} read={readAmount} describe={money} {...props} />
  );
};

export const PercentInput = (props: TypedInputProps<string>): ReactElement => (
  <TypedInput inputMode="decimal" unit="%" read={readPercent} {...props} />
);

/** A whole number. The keypad has no minus sign, so offer "add" and "remove" instead. */
export const NumberInput = (props: TypedInputProps<number>): ReactElement => (
  <TypedInput inputMode="numeric" read={readWholeNumber} {...props} />
);

/** A time of day as "HH:mm". */
export const TimeInput = (props: TypedInputProps<string>): ReactElement => (
  <TypedInput
    inputMode="decimal"
    placeholder="HH:mm"
    read={readClock}
    describe={(time, typed) => (time === typed ? undefined : time)}
    {...props}
  />
);
