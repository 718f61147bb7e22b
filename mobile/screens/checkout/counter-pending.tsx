import type { ReactElement } from 'react';

import { LoadFailed } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Loading } from '@/components/ui/spinner';
import { useCounterLoad } from '@/hooks/use-counter';

export const CounterPending = ({ title }: { title: string }): ReactElement => {
  const { error, retry } = useCounterLoad();
  return (
    <Screen title={title}>
      {error ? <LoadFailed error={error} onRetry={retry} /> : <Loading />}
    </Screen>
  );
};
