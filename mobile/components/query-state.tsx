import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { Loading } from '@/components/ui/spinner';
import { errorMessage, hasErrorCode } from '@/lib/error-message';

interface LoadFailedProps {
  error: unknown;
  onRetry: () => unknown;
}

export const LoadFailed = ({ error, onRetry }: LoadFailedProps): ReactElement => (
  <EmptyState
    icon={hasErrorCode(error, 'unreachable') ? WifiOff : CircleAlert}
    title="This did not load"
    message={errorMessage(error)}
    action={{ label: 'Retry', variant: 'outline', onPress: onRetry }}
  />
);

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** A spinner, a failure with Retry, or the data. Data stays on screen if a later refresh fails. */
export const QueryState = <Data,>({ query, children }: QueryStateProps<Data>): ReactNode => {
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <LoadFailed error={query.error} onRetry={() => query.refetch()} />;
  return <Loading />;
};
