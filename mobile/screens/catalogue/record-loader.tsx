import { byId } from '@billiard-club/core';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/ui/empty-state';
import { useRecords, type RecordOf, type Resource } from '@/hooks/use-catalogue';

interface RecordLoaderProps<Name extends Resource> {
  resource: Name;
  title: string;
  /** Left out for a new record. */
  id?: string;
  children: (record: RecordOf<Name> | undefined, all: RecordOf<Name>[]) => ReactElement;
}

/** Mounts a form only once its record is known. */
export const RecordLoader = <Name extends Resource>({
  resource,
  title,
  id,
  children,
}: RecordLoaderProps<Name>): ReactElement => {
  const query = useRecords(resource);
  const record = id && query.data ? byId(query.data, id) : undefined;
  if (query.data && (record || !id)) return children(record, query.data);
  return (
    <Screen title={title}>
      <QueryState query={query}>
        {() => <EmptyState icon={SearchX} title="Deleted" message="Go back to see the list." />}
      </QueryState>
    </Screen>
  );
};
