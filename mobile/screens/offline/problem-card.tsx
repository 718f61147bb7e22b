import { formatDateTime } from '@billiard-club/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { confirm } from '@/components/ui/confirm';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import {
  canMove,
  discard,
  moveToTable,
  recordAnyway,
  tryAgain,
  type Problem,
} from '@/counter/attention';
import { requireCounter } from '@/counter/open-counter';
import { useBranch, useCan, useMe } from '@/hooks/use-me';
import { useMoney } from '@/hooks/use-money';
import { errorMessage } from '@/lib/error-message';
import { MoveSheet } from '@/screens/offline/move-sheet';

const showFailure = (error: unknown): void => toast.error(errorMessage(error));

const askToRecord = async (problem: Problem, paid: string): Promise<void> => {
  const agreed = await confirm({
    title: `Record ${paid} anyway?`,
    message:
      'The payment is booked as it was taken, and flagged for the owner. The other steps here are dropped.',
    confirmLabel: 'Record payment',
  });
  if (agreed) await recordAnyway(requireCounter(), problem).catch(showFailure);
};

const askToDiscard = (problem: Problem, paid: string | null): Promise<unknown> =>
  confirm({
    title: 'Discard for good?',
    message: `${paid ? `The ${paid} taken will not be booked. ` : ''}Your reason goes in the log.`,
    confirmLabel: 'Discard',
    destructive: true,
    input: { label: 'Reason', submit: (reason) => discard(requireCounter(), problem, reason) },
  });

export const ProblemCard = ({ problem }: { problem: Problem }): ReactElement => {
  const { first, entries, amount, message } = problem;
  const money = useMoney();
  const current = useBranch();
  const branch = useMe().branches.find(({ id }) => id === first.branchId) ?? current;
  const canDiscard = useCan('sessions.void');
  const [isMoving, setIsMoving] = useState(false);
  const isHere = branch.id === current.id;
  const paid = amount && money(amount);
  const move = (tableId: string): Promise<void> => {
    setIsMoving(false);
    return moveToTable(requireCounter(), problem, tableId).catch(showFailure);
  };

  return (
    <Card>
      <Text variant="heading">
        {first.tableName ?? 'Counter'}
        {!isHere && `, ${branch.name}`}
      </Text>
      <Notice message={message} />
      <View>
        {entries.map(({ command: { body }, summary, author, amount: taken }) => (
          <ListRow
            key={body.clientId}
            title={summary}
            subtitle={`${author.name}, ${body.at && formatDateTime(body.at, branch.timeZone)}`}
            value={taken ? money(taken) : undefined}
          />
        ))}
      </View>
      <Button
        label="Try again"
        onPress={() => tryAgain(requireCounter(), problem).catch(showFailure)}
      />
      {isHere && canMove(problem) && (
        <Button variant="outline" label="Move to another table" onPress={() => setIsMoving(true)} />
      )}
      {!!paid && (
        <Button
          variant="outline"
          label="Record the payment anyway"
          onPress={() => askToRecord(problem, paid)}
        />
      )}
      {canDiscard ? (
        <Button variant="outline" label="Discard" onPress={() => askToDiscard(problem, paid)} />
      ) : (
        <Text variant="muted">To discard this, ask a manager to sign in on this device.</Text>
      )}
      <MoveSheet open={isMoving} onClose={() => setIsMoving(false)} onPick={move} />
    </Card>
  );
};
