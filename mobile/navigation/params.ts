import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AuthParams } from '@/screens/auth/routes';
import type { CatalogueParams } from '@/screens/catalogue/routes';
import type { CheckoutParams } from '@/screens/checkout/routes';
import type { FloorParams } from '@/screens/floor/routes';
import type { OfflineParams } from '@/screens/offline/routes';
import type { PeopleParams } from '@/screens/people/routes';
import type { PrintingParams } from '@/screens/printing/routes';
import type { ReportsParams } from '@/screens/reports/routes';

export type TabName = 'Floor' | 'Retail' | 'Members' | 'Reports' | 'Settings';

export type AreaParams = AuthParams &
  FloorParams &
  CheckoutParams &
  CatalogueParams &
  PrintingParams &
  PeopleParams &
  ReportsParams &
  OfflineParams;

export type RootParams = AreaParams & {
  Tabs: NavigatorScreenParams<Record<TabName, undefined>> | undefined;
};

/** The `route` and `navigation` that the screen of this name is given. */
export type RouteProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation is typed
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- as above
    interface RootParamList extends RootParams {}
  }
}
