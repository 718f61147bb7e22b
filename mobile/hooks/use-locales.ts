import type { Locales } from '@billiard-club/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchLocales } from '@/api/account';

/** Time zones, currencies and countries. The server lists them, since Hermes cannot. */
export const useLocales = (): UseQueryResult<Locales> =>
  useQuery({ queryKey: ['locales'], queryFn: fetchLocales, staleTime: Infinity });

export const timeZoneOptions = (zones: readonly string[]): { value: string; label: string }[] =>
  [...new Set(zones)].map((value) => ({ value, label: value.replace(/_/g, ' ') }));
