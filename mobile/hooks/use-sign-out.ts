import { use } from 'react';

import { confirm } from '@/components/ui/confirm';
import { AreasContext } from '@/navigation/area';
import { isOffline } from '@/stores/connection';
import { signOut } from '@/stores/sign-in-store';

/** Signs out unless an area, or the person once warned, says no. */
export const useSignOut = (): (() => Promise<void>) => {
  const areas = use(AreasContext);
  return async () => {
    for (const { beforeSignOut } of areas) {
      if (beforeSignOut && !(await beforeSignOut())) return;
    }
    const agreed =
      !isOffline() ||
      (await confirm({
        title: 'Sign out while offline?',
        message: 'Nobody can sign in on this device until the server can be reached again.',
        confirmLabel: 'Sign out',
        cancelLabel: 'Stay signed in',
        destructive: true,
      }));
    if (agreed) await signOut();
  };
};
