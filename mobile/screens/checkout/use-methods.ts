import { paymentLabel, type PaymentInput } from '@billiard-club/core';

import { useOrganisation } from '@/hooks/use-me';

export type Method = Pick<PaymentInput, 'method' | 'label'>;

/** The ways to pay, as options, cash first. */
export const useMethods = (hasMember: boolean): { label: string; value: Method }[] => {
  const { otherMethods } = useOrganisation();
  const methods: Method[] = [{ method: 'cash' }, { method: 'card' }];
  if (hasMember) methods.push({ method: 'account' });
  for (const label of otherMethods) methods.push({ method: 'other', label });
  if (otherMethods.length === 0) methods.push({ method: 'other' });
  return methods.map((value) => ({ label: paymentLabel(value), value }));
};
