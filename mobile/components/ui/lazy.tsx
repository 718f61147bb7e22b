import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState, type ComponentType, type ReactElement, type ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { Loading } from '@/components/ui/spinner';

export type LazyComponent<Props> = ((props: Props) => ReactNode) & { preload: () => void };

/** What stands in while the code is on its way; `retry` is given once fetching it has failed. */
type Placeholder<Props> = ComponentType<{ props: Props; retry?: () => void }>;

export const LoadingOrRetry = ({ retry }: { retry?: () => void }): ReactElement =>
  retry ? (
    <EmptyState
      icon={WifiOff}
      title="This did not load"
      message="Check the connection, then try again."
      action={{ label: 'Retry', onPress: retry }}
    />
  ) : (
    <Loading />
  );

/**
 * Splits a component off the first web load. Unlike `React.lazy`, it can be retried after a failed
 * download, and once preloaded it renders in the same frame.
 */
export const lazyComponent = <Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  Pending: Placeholder<Props> = LoadingOrRetry,
): LazyComponent<Props> => {
  let loaded: { Component: ComponentType<Props> } | null = null;
  const fetchOnce = async (): Promise<typeof loaded> => (loaded ??= { Component: await load() });

  const Lazy = (props: Props): ReactElement => {
    const [module, setModule] = useState(loaded);
    const [failed, setFailed] = useState(false);
    useEffect(() => {
      if (!module && !failed) fetchOnce().then(setModule, () => setFailed(true));
    }, [module, failed]);

    if (module) return <module.Component {...props} />;
    return <Pending props={props} retry={failed ? () => setFailed(false) : undefined} />;
  };

  // A failed preload is tried again, and shown, when the component is needed.
  return Object.assign(Lazy, { preload: () => void fetchOnce().catch(() => null) });
};
