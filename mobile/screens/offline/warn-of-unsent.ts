import { confirm } from '@/components/ui/confirm';
import { useCounterStore } from '@/counter/open-counter';
import { countChanges } from '@/screens/offline/count-changes';

/** Resolves to whether signing out may go ahead. */
export const warnOfUnsent = async (): Promise<boolean> => {
  const { length } = useCounterStore.getState().entries;
  return (
    length === 0 ||
    confirm({
      title: `${countChanges(length)} not on the server yet`,
      message:
        'Unsent work stays on this device, and is missing from reports until someone from this club signs in here again.',
      confirmLabel: 'Sign out anyway',
      cancelLabel: 'Stay signed in',
      destructive: true,
    })
  );
};
