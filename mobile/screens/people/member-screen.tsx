import { TILL_PERMISSIONS, toCents, fromCents, type Member } from '@billiard-club/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useCan } from '@/hooks/use-me';
import { useMoney } from '@/hooks/use-money';
import type { RouteProps } from '@/navigation/params';

import { AccountSheet } from './account-sheet';
import { Loaded } from './frames';
import { SuspendButton } from './suspend-button';

const MemberDetails = ({ member }: { member: Member }): ReactElement => {
  const navigation = useNavigation();
  const money = useMoney();
  const canEdit = useCan('members.edit');
  const atTill = useCan(TILL_PERMISSIONS);
  const [paying, setPaying] = useState(false);
  const balance = toCents(member.balance);
  const owes = balance < 0n;
  return (
    <Screen
      title={member.name}
      subtitle={member.phone}
      footer={
        atTill && (
          <Button label={owes ? 'Take repayment' : 'Top up'} onPress={() => setPaying(true)} />
        )
      }
    >
      {member.status === 'suspended' && (
        <Notice tone="destructive" message="This member is suspended." />
      )}
      <Card>
        <Text variant="muted">{owes ? 'Owes the club' : 'Account balance'}</Text>
        <Text variant="title" tabular>
          {money(fromCents(owes ? -balance : balance))}
        </Text>
      </Card>
      {!!member.email && <Text>{member.email}</Text>}
      {!!member.notes && <Text>{member.notes}</Text>}
      {canEdit && (
        <>
          <Button
            variant="outline"
            label="Edit"
            onPress={() => navigation.navigate('MemberForm', { id: member.id })}
          />
          <SuspendButton kind="members" person={member} />
        </>
      )}
      {paying && <AccountSheet member={member} onClose={() => setPaying(false)} />}
    </Screen>
  );
};

export const MemberScreen = ({ route }: RouteProps<'Member'>): ReactElement => (
  <Loaded kind="members" title="Member" id={route.params.id}>
    {(member) => member && <MemberDetails member={member} />}
  </Loaded>
);
