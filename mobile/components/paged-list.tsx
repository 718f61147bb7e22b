import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { LoadFailed, QueryState } from '@/components/query-state';
import { Loading } from '@/components/ui/spinner';
import type { PagedQuery } from '@/hooks/use-paged-list';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderRow: (item: Item) => ReactElement;
  empty: ReactElement;
  header?: ReactElement;
}

/** Loads more as it is scrolled. Put it in a `Screen` with `scroll={false}`. */
export const PagedList = <Item extends { id: string }>({
  query,
  renderRow,
  empty,
  header,
}: PagedListProps<Item>): ReactElement => {
  const failed = query.isFetchNextPageError;
  const more = failed ? (
    <LoadFailed error={query.error} onRetry={() => query.fetchNextPage()} />
  ) : (
    <Loading />
  );

  return (
    <QueryState query={query}>
      {(items) => (
        <FlatList
          data={items}
          keyExtractor={(item) => item.id}
          renderItem={({ item }) => renderRow(item)}
          ListHeaderComponent={header}
          ListEmptyComponent={empty}
          ListFooterComponent={query.hasNextPage ? more : null}
          onEndReached={() =>
            query.hasNextPage && !query.isFetching && !failed && query.fetchNextPage()
          }
          keyboardShouldPersistTaps="handled"
          className="-mx-4"
          contentContainerClassName="grow px-4 pb-24"
        />
      )}
    </QueryState>
  );
};
