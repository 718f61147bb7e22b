import Printer from 'lucide-react-native/icons/printer';

import { lazyComponent } from '@/components/ui/lazy';
import type { Area } from '@/navigation/area';

export type PrintingParams = { Printer: undefined };

const PrinterScreen = lazyComponent(async () => (await import('./printer-screen')).PrinterScreen);

export const printingArea: Area = {
  screens: [{ name: 'Printer', path: 'printer', component: PrinterScreen }],
  settings: [{ group: 'This device', title: 'Printer', icon: Printer, screen: 'Printer' }],
};
