import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { OverlayHost } from '@/components/ui/overlay-host';
import { useStartUp } from '@/hooks/use-start-up';
import { queryClient } from '@/api/query-client';
import { RootNavigator } from '@/navigation/root-navigator';

export const App = (): ReactElement => {
  const ready = useStartUp();
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <QueryClientProvider client={queryClient}>
        <StatusBar style="auto" />
        {ready && <RootNavigator />}
        <OverlayHost />
      </QueryClientProvider>
    </SafeAreaProvider>
  );
};
