import { useMemo } from 'react';

import { listProblems, type Problem } from '@/counter/attention';
import { useCounterStore } from '@/counter/open-counter';

export const useUnsentCount = (): number =>
  useCounterStore(
    ({ entries }) =>
      entries.filter(({ refusal, command }) => !refusal && command.body.queued).length,
  );

export const useProblems = (): Problem[] => {
  const entries = useCounterStore((status) => status.entries);
  return useMemo(() => listProblems(entries), [entries]);
};
