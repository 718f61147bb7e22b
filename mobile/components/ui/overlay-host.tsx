import { useEffect, useId, type ReactElement } from 'react';
import { create } from 'zustand';

import { useQuestionStore } from '@/components/ui/confirm';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useToastStore } from '@/components/ui/toast';
import { ToastView } from '@/components/ui/toast-view';

const useHosts = create<string[]>(() => []);

/**
 * Shows toasts and confirmations. A sheet is a native modal that covers the app's own host, so each
 * sheet has one too, and only the topmost draws.
 */
export const OverlayHost = ({ inSheet = false }: { inSheet?: boolean }): ReactElement | null => {
  const id = useId();
  const topmost = useHosts((hosts) => hosts.at(-1) === id);
  const question = useQuestionStore((state) => state.current);
  const message = useToastStore((state) => state.current);

  useEffect(() => {
    useHosts.setState((hosts) => (inSheet ? [...hosts, id] : [id, ...hosts]), true);
    return () => useHosts.setState((hosts) => hosts.filter((host) => host !== id), true);
  }, [id, inSheet]);

  if (!topmost) return null;
  return (
    <>
      {question && <ConfirmDialog question={question} inSheet={inSheet} />}
      {message && <ToastView current={message} />}
    </>
  );
};
