import { TILL_PERMISSIONS } from '@billiard-club/core';
import Banknote from 'lucide-react-native/icons/banknote';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

import { lazyComponent } from '@/components/ui/lazy';
import type { Area } from '@/navigation/area';
import { CheckoutScreen } from '@/screens/checkout/checkout-screen';
import { ReceiptScreen } from '@/screens/checkout/receipt-screen';
import { RetailScreen } from '@/screens/checkout/retail-screen';

export type CheckoutParams = {
  /** Without a session, it is the retail cart. */
  Checkout: { sessionId?: string } | undefined;
  Receipt: { saleId: string };
  Receipts: undefined;
  Refund: { saleId: string };
  Drawer: undefined;
  PayAhead: { sessionId: string };
  CashUp: { cashUpId: string };
};

const ReceiptsScreen = lazyComponent(
  async () => (await import('./receipts-screen')).ReceiptsScreen,
);
const RefundScreen = lazyComponent(async () => (await import('./refund-screen')).RefundScreen);
const PayAheadScreen = lazyComponent(
  async () => (await import('./pay-ahead-screen')).PayAheadScreen,
);
const DrawerScreen = lazyComponent(async () => (await import('./drawer-screen')).DrawerScreen);
const CashUpScreen = lazyComponent(async () => (await import('./cash-up-screen')).CashUpScreen);

const permission = TILL_PERMISSIONS;

export const checkoutArea: Area = {
  tab: { name: 'Retail', component: RetailScreen, permission: 'retail.sell' },
  screens: [
    { name: 'Checkout', path: 'checkout', component: CheckoutScreen, permission },
    { name: 'Receipt', path: 'receipts/:saleId', component: ReceiptScreen },
    {
      name: 'PayAhead',
      path: 'pay-ahead/:sessionId',
      component: PayAheadScreen,
      permission,
      preload: true,
    },
    { name: 'Receipts', path: 'receipts', component: ReceiptsScreen, permission },
    {
      name: 'Refund',
      path: 'refund/:saleId',
      component: RefundScreen,
      permission: 'sessions.void',
    },
    { name: 'Drawer', path: 'cash-up', component: DrawerScreen, permission, preload: true },
    { name: 'CashUp', path: 'cash-ups/:cashUpId', component: CashUpScreen, permission },
  ],
  settings: [
    { group: 'Counter', title: "Today's receipts", icon: ReceiptText, screen: 'Receipts' },
    { group: 'Counter', title: 'Cash-up', icon: Banknote, screen: 'Drawer' },
  ],
};
