import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { checkConnection } from '@/api/client';
import { useIsOffline } from '@/stores/connection';

/** Stands in for a form while offline. Once shown, the form stays, so an outage loses no typing. */
export const NeedsConnection = ({ children }: { children: ReactNode }): ReactNode => {
  const offline = useIsOffline();
  const [shown, setShown] = useState(!offline);
  if (!offline && !shown) setShown(true);

  if (shown) return children;
  return (
    <EmptyState
      icon={WifiOff}
      title="This needs the server"
      message="Tables and sales carry on offline. This opens as soon as the connection is back."
      action={{ label: 'Retry', variant: 'outline', onPress: checkConnection }}
    />
  );
};
