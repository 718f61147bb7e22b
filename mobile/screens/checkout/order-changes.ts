import { AppError, LIMITS, type MemberBrief, type Session } from '@billiard-club/core';

import { confirm } from '@/components/ui/confirm';
import { toast } from '@/components/ui/toast';
import { runCommand } from '@/hooks/use-counter';
import { errorMessage } from '@/lib/error-message';
import { addToCart, updateCart } from '@/stores/cart-store';

/** The counter's rules say when lowering a bill needs a reason, so it is asked for on refusal. */
const changeBill = async (run: (reason?: string) => Promise<unknown>): Promise<void> => {
  try {
    await run();
  } catch (error) {
    const needsReason = error instanceof AppError && 'reason' in (error.details ?? {});
    if (!needsReason) return toast.error(errorMessage(error));
    await confirm({
      title: 'Why is the bill being lowered?',
      confirmLabel: 'Change the bill',
      input: { label: 'Reason', maxLength: LIMITS.reasonLength, submit: run },
    });
  }
};

export const changeItem = async (
  branchId: string,
  session: Session | null,
  productId: string,
  qty: number,
): Promise<void> =>
  session
    ? changeBill((reason) => runCommand('items', { productId, qty, reason }, session.id))
    : addToCart(branchId, productId, qty);

export const changeMember = async (
  branchId: string,
  session: Session | null,
  member: MemberBrief | null,
): Promise<void> =>
  session
    ? changeBill((reason) =>
        runCommand('customer', { memberId: member?.id ?? null, reason }, session.id),
      )
    : updateCart(branchId, { member: member && { id: member.id, name: member.name } });
