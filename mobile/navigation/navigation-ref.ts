import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootParams } from '@/navigation/params';

/** For navigating from outside a component, such as a toast's action. */
export const navigationRef = createNavigationContainerRef<RootParams>();
