import type { CommandType, MemberBrief, Outcome, Sale } from '@billiard-club/core';
import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { CommandInput } from '@/counter/build-command';
import type { CounterView, Result } from '@/counter/counter';
import { openedCounter, requireCounter, useCounterStore } from '@/counter/open-counter';

export type { CommandInput, CounterView };

const TICK_MS = 1000;

/** The view is `null` until first loaded. What is selected is compared one level deep. */
export const useCounter = <Selected>(selector: (view: CounterView | null) => Selected): Selected =>
  useCounterStore(useShallow(({ view }) => selector(view)));

/** Call it after editing tables, prices or products. */
export const refreshCounter = async (): Promise<void> => openedCounter()?.refresh();

export const useCounterLoad = (): { error: Error | null; retry: () => void } => ({
  error: useCounterStore(({ loadError }) => loadError),
  retry: refreshCounter,
});

/** Decides on the device and stores the command. A later refusal is shown by the queue. */
export const runCommand = async <Type extends CommandType>(
  type: Type,
  body: CommandInput<Type>,
  targetId?: string,
): Promise<Outcome> => requireCounter().run({ type, body, targetId });

/** For money: waits for the server's answer, unless it is out of reach or `carryOn` is aborted. */
export const runAndWait = async <Type extends CommandType>(
  type: Type,
  body: CommandInput<Type>,
  targetId?: string,
  { carryOn }: { carryOn?: AbortSignal } = {},
): Promise<Result> => requireCounter().runAndWait({ type, body, targetId }, carryOn);

/** Makes a member who was just found or added known to the counter. */
export const rememberMember = (member: MemberBrief): void =>
  openedCounter()?.rememberMember(member);

/** A sale made on this device. Its `receiptNo` is 0 until the server has booked it. */
export const useLocalSale = (saleId: string): Sale | undefined =>
  useCounterStore(
    ({ bookedSales, entries }) =>
      bookedSales[saleId] ?? entries.find(({ sale }) => sale?.id === saleId)?.sale,
  );

export const counterNow = (): string =>
  openedCounter()?.snapshot.clock.now() ?? new Date().toISOString();

/** Redraws every second, so use it in leaf components only. */
export const useNow = (): string => {
  const [, setTicks] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTicks((ticks) => ticks + 1), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return counterNow();
};
