import { TILL_PERMISSIONS } from '@billiard-club/core';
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
};

const ReceiptsScreen = lazyComponent(
  async () => (await import('./receipts-screen')).ReceiptsScreen,
);

const permission = TILL_PERMISSIONS;

export const checkoutArea: Area = {
  tab: { name: 'Retail', component: RetailScreen, permission: 'retail.sell' },
  screens: [
    { name: 'Checkout', path: 'checkout', component: CheckoutScreen, permission },
    { name: 'Receipt', path: 'receipts/:saleId', component: ReceiptScreen },
    { name: 'Receipts', path: 'receipts', component: ReceiptsScreen, permission },
  ],
  settings: [
    { group: 'Counter', title: "Today's receipts", icon: ReceiptText, screen: 'Receipts' },
  ],
};
