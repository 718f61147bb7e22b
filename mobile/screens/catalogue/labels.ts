import type { Amount, ProductCategory, Rate, TableKind } from '@billiard-club/core';

import type { Option } from '@/components/ui/chip';

export const KIND_LABELS: Record<TableKind, string> = {
  snooker: 'Snooker',
  pool: 'Pool',
  other: 'Other',
};

export const CATEGORY_LABELS: Record<ProductCategory, string> = {
  drink: 'Drink',
  snack: 'Snack',
  equipment: 'Equipment',
  other: 'Other',
};

export const optionsOf = (labels: Record<string, string>): Option<string>[] =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));

export const joinDetails = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

export const hourlyPrice = (rate: Rate, money: (amount: Amount) => string): string =>
  `${money(rate.perHour)} an hour`;

export const sortByName = <Item extends { name: string }>(items: readonly Item[]): Item[] =>
  [...items].sort((a, b) => a.name.localeCompare(b.name));
