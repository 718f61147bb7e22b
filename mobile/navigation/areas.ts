import type { Area } from '@/navigation/area';
import { catalogueArea } from '@/screens/catalogue/routes';
import { checkoutArea } from '@/screens/checkout/routes';
import { floorArea } from '@/screens/floor/routes';
import { offlineArea } from '@/screens/offline/routes';
import { peopleArea } from '@/screens/people/routes';
import { printingArea } from '@/screens/printing/routes';
import { reportsArea } from '@/screens/reports/routes';
import { settingsArea } from '@/screens/settings/routes';

/** Within a Settings group, entries appear in this order. */
export const AREAS: readonly Area[] = [
  floorArea,
  checkoutArea,
  catalogueArea,
  printingArea,
  peopleArea,
  reportsArea,
  offlineArea,
  settingsArea,
];
