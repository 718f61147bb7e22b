import { useNavigation } from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';

import { LoadFailed } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/ui/empty-state';
import { Loading } from '@/components/ui/spinner';
import { useCounter, useCounterLoad } from '@/hooks/use-counter';

export const CounterPending = (): ReactElement => {
  const { error, retry } = useCounterLoad();
  return error ? <LoadFailed error={error} onRetry={retry} /> : <Loading />;
};

/** For a screen whose table or session is not on the Floor, or not yet loaded. */
export const NotOnFloor = ({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactElement => {
  const navigation = useNavigation();
  const loaded = useCounter((view) => view !== null);
  const back = (): void => navigation.navigate('Tabs', { screen: 'Floor' }, { pop: true });
  return (
    <Screen title={title}>
      {loaded ? (
        <EmptyState
          icon={LayoutGrid}
          title={message}
          action={{ label: 'Back to the Floor', onPress: back }}
        />
      ) : (
        <CounterPending />
      )}
    </Screen>
  );
};
