import { AppError } from '@billiard-club/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import * as catalogue from '@/api/catalogue';
import type { CreateOf, RecordOf, Resource, UpdateOf } from '@/api/catalogue';
import { queryClient } from '@/api/query-client';
import { refreshCounter } from '@/hooks/use-counter';
import { useBranch } from '@/hooks/use-me';
import { newId } from '@/lib/ids';

export type { CreateOf, RecordOf, Resource };

const QUERY_KEY = 'catalogue-records';

export const useRecords = <Name extends Resource>(
  resource: Name,
): UseQueryResult<RecordOf<Name>[]> => {
  const branchId = useBranch().id;
  return useQuery({
    queryKey: [QUERY_KEY, resource, branchId],
    queryFn: () => catalogue.listRecords(resource, branchId),
  });
};

/** Waits for some writes, then brings the lists and the counter up to date, even after a failure. */
export const andRefresh = async (writes: Promise<unknown>): Promise<void> => {
  try {
    await writes;
  } finally {
    await Promise.allSettled([
      queryClient.invalidateQueries({ queryKey: [QUERY_KEY] }),
      refreshCounter(),
    ]);
  }
};

export const isRefusal = (error: unknown, code: AppError['code']): boolean =>
  error instanceof AppError && error.code === code;

export const updateRecord = <Name extends Resource>(
  resource: Name,
  id: string,
  changes: UpdateOf<Name>,
): Promise<void> => andRefresh(catalogue.patchRecord(resource, id, changes));

export const removeRecord = (resource: Resource, id: string): Promise<void> =>
  andRefresh(catalogue.deleteRecord(resource, id));

/** Stores the tables in this order. */
export const orderTables = (tables: readonly RecordOf<'tables'>[]): Promise<void> =>
  andRefresh(
    Promise.all(
      tables.flatMap((table, sortOrder) =>
        table.sortOrder === sortOrder
          ? []
          : [catalogue.patchRecord('tables', table.id, { sortOrder })],
      ),
    ),
  );

export interface Writer {
  /** Resolves to the record's id. `slot` tells apart several new records of one kind. */
  save: <Name extends Resource>(
    resource: Name,
    body: CreateOf<Name>,
    target?: { id?: string; slot?: number },
  ) => Promise<string>;
  /** Whether this record came from an earlier try of the same form. */
  made: (id: string) => boolean;
}

const createWriter = (): Writer => {
  const tried = new Map<string, string>();
  return {
    made: (id) => [...tried.values()].includes(id),
    save: async (resource, body, target = {}) => {
      const key = `${resource}:${target.slot ?? 0}`;
      const knownId = target.id ?? tried.get(key);
      if (knownId) {
        try {
          await catalogue.patchRecord(resource, knownId, body);
          return knownId;
        } catch (error) {
          if (target.id || !isRefusal(error, 'not_found')) throw error;
        }
      }
      const id = knownId ?? newId();
      tried.set(key, id);
      await catalogue.postRecord(resource, { ...body, id });
      return id;
    },
  };
};

/** One form's writes. A retry updates what an earlier try created, so nothing is doubled. */
export const useWriter = (): Writer => useState(createWriter)[0];
