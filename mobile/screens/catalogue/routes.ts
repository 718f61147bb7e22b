import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Tag from 'lucide-react-native/icons/tag';

import { lazyComponent } from '@/components/ui/lazy';
import type { Area } from '@/navigation/area';

import type * as Screens from './screens';

export type CatalogueParams = {
  Tables: undefined;
  TableForm: { tableId?: string } | undefined;
  Pricing: undefined;
  RateForm: { rateId?: string } | undefined;
  PackageForm: { packageId?: string } | undefined;
  TierForm: { tierId?: string } | undefined;
  Products: undefined;
  ProductForm: { productId?: string } | undefined;
};

// One file for them all: what separate lazy files share would join the first web load.
const load = (): Promise<typeof Screens> => import('./screens');

export const catalogueArea: Area = {
  screens: [
    {
      name: 'Tables',
      path: 'tables',
      permission: 'tables.edit',
      component: lazyComponent(async () => (await load()).TablesScreen),
    },
    {
      name: 'TableForm',
      path: 'tables/edit',
      permission: 'tables.edit',
      component: lazyComponent(async () => (await load()).TableFormScreen),
    },
    {
      name: 'Pricing',
      path: 'pricing',
      permission: 'pricing.edit',
      component: lazyComponent(async () => (await load()).PricingScreen),
    },
    {
      name: 'RateForm',
      path: 'pricing/rate',
      permission: 'pricing.edit',
      component: lazyComponent(async () => (await load()).RateFormScreen),
    },
    {
      name: 'PackageForm',
      path: 'pricing/package',
      permission: 'pricing.edit',
      component: lazyComponent(async () => (await load()).PackageFormScreen),
    },
    {
      name: 'TierForm',
      path: 'pricing/tier',
      permission: 'pricing.edit',
      component: lazyComponent(async () => (await load()).TierFormScreen),
    },
    {
      name: 'Products',
      path: 'products',
      permission: 'stock.edit',
      component: lazyComponent(async () => (await load()).ProductsScreen),
    },
    {
      name: 'ProductForm',
      path: 'products/edit',
      permission: 'stock.edit',
      component: lazyComponent(async () => (await load()).ProductFormScreen),
    },
  ],
  settings: [
    { group: 'Club', title: 'Tables', icon: LayoutGrid, screen: 'Tables' },
    {
      group: 'Club',
      title: 'Pricing',
      subtitle: 'Rates, packages and tiers',
      icon: Tag,
      screen: 'Pricing',
    },
    {
      group: 'Club',
      title: 'Products',
      subtitle: 'Prices and stock',
      icon: CupSoda,
      screen: 'Products',
    },
  ],
};
