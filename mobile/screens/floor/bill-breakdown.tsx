import {
  amountDue,
  billSession,
  describeBillLine,
  formatDuration,
  fromCents,
  toCents,
  totalOf,
  type Bill,
  type Session,
} from '@billiard-club/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useNow } from '@/hooks/use-counter';
import { useMoney } from '@/hooks/use-money';

const describeTime = (bill: Bill): string =>
  [
    `Played ${formatDuration(bill.playedSeconds)}`,
    `billed ${bill.billedMinutes} min`,
    bill.forgivenSeconds > 0 && `${formatDuration(bill.forgivenSeconds)} of grace`,
  ]
    .filter(Boolean)
    .join(', ');

/** Each stretch of time with its price, and every step from there to the total. */
export const BillBreakdown = ({ session }: { session: Session }): ReactElement => {
  const money = useMoney();
  const bill = billSession(session, useNow());
  const options = { timeZone: session.timeZone, packageName: session.package?.name, money };
  const steps: [string, bigint][] = [
    ['Member discount', -toCents(bill.discount)],
    ['Items', toCents(bill.itemsTotal)],
    ['Rounding', toCents(bill.rounding)],
  ];
  return (
    <Section title="Bill">
      <View>
        {bill.lines.map((line, index) => {
          const { title, detail } = describeBillLine(line, options);
          return <ListRow key={index} title={title} subtitle={detail} value={money(line.amount)} />;
        })}
        {steps.map(
          ([title, cents]) =>
            cents !== 0n && <ListRow key={title} title={title} value={money(fromCents(cents))} />,
        )}
        <ListRow title="Total" subtitle={describeTime(bill)} value={money(bill.total)} />
        {session.paidAhead.length > 0 && (
          <ListRow
            title="Still to pay"
            subtitle={`${money(fromCents(totalOf(session.paidAhead)))} paid ahead`}
            value={money(amountDue(bill.total, session))}
          />
        )}
      </View>
    </Section>
  );
};
