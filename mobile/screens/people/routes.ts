import type { Area } from '@/navigation/area';

export type PeopleParams = Record<never, never>;

export const peopleArea: Area = { screens: [] };
