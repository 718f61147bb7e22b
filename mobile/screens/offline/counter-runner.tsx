import { useLayoutEffect } from 'react';

import { toast } from '@/components/ui/toast';
import { openCounter } from '@/counter/open-counter';
import { useBranch, useOrganisation } from '@/hooks/use-me';
import { useSignInStore } from '@/stores/sign-in-store';

/** Keeps the current branch's counter open. It draws nothing. */
export const CounterRunner = (): null => {
  const orgId = useOrganisation().id;
  const branchId = useBranch().id;
  const token = useSignInStore((state) => state.token);

  useLayoutEffect(() => {
    if (!token) return;
    return openCounter({ orgId, branchId, token }, (error, summary, isKept) =>
      toast.error(error.message, {
        detail: `${isKept ? 'Kept in Needs attention' : 'Not done'}: ${summary}`,
      }),
    );
  }, [orgId, branchId, token]);

  return null;
};
