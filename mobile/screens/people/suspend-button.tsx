import type { Member } from '@billiard-club/core';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { confirm } from '@/components/ui/confirm';
import { toast } from '@/components/ui/toast';
import { savePeopleRecord } from '@/hooks/people-records';
import { errorMessage } from '@/lib/error-message';

interface SuspendButtonProps {
  kind: 'members' | 'staff';
  person: Pick<Member, 'id' | 'name' | 'status'>;
}

const CONSEQUENCES = {
  members: 'They cannot be put on a table or charge their account.',
  staff: 'They lose access at once, on every device.',
};

export const SuspendButton = ({ kind, person }: SuspendButtonProps): ReactElement => {
  const active = person.status === 'active';
  const toggle = async (): Promise<void> => {
    const question = { title: `Suspend ${person.name}?`, message: CONSEQUENCES[kind] };
    if (active && !(await confirm({ ...question, confirmLabel: 'Suspend', destructive: true })))
      return;
    await savePeopleRecord(kind, person.id, { status: active ? 'suspended' : 'active' });
    toast.success(`${person.name} ${active ? 'suspended' : 'reinstated'}`);
  };
  return (
    <Button
      variant={active ? 'destructive-ghost' : 'outline'}
      label={active ? 'Suspend' : 'Reinstate'}
      onPress={() => toggle().catch((error) => toast.error(errorMessage(error)))}
    />
  );
};
