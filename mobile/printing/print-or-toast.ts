import type { Receipt } from '@billiard-club/core';

import { toast } from '@/components/ui/toast';
import { print } from '@/printing/print';

export const printOrToast = async (receipt: Receipt): Promise<void> => {
  try {
    await print(receipt);
  } catch (error) {
    // iOS reports a cancelled dialog as a failure.
    if (error instanceof Error && error.message.includes('did not complete')) return;
    console.warn(error);
    toast.error('Could not print', {
      detail: 'Nothing is lost. Check that the printer is on and has paper, then print again.',
    });
  }
};
