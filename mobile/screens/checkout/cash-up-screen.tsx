import {
  formatDateTime,
  negate,
  paymentLabel,
  toCents,
  type CashUp,
  type Taking,
} from '@billiard-club/core';
import type { ReactElement } from 'react';

import { PrintButton } from '@/components/print-button';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useCashUp } from '@/hooks/use-drawer';
import { useBranch } from '@/hooks/use-me';
import type { RouteProps } from '@/navigation/params';
import { AmountRow } from '@/screens/checkout/bill-rows';

const Takings = ({ title, takings }: { title: string; takings: Taking[] }): ReactElement | false =>
  takings.length > 0 && (
    <Section title={title} className="gap-2">
      {takings.map((taking, index) => (
        <AmountRow key={index} title={paymentLabel(taking)} amount={taking.amount} />
      ))}
    </Section>
  );

const Figures = ({ cashUp }: { cashUp: CashUp }): ReactElement => (
  <>
    <Card tone={toCents(cashUp.difference) === 0n ? 'primary' : 'accent'}>
      <AmountRow title="Expected" amount={cashUp.expected} />
      <AmountRow title="Counted" amount={cashUp.counted} />
      <AmountRow strong title="Difference" amount={cashUp.difference} />
    </Card>
    {!!cashUp.note && <Text>{cashUp.note}</Text>}
    <Section title="Drawer" className="gap-2">
      <AmountRow title="Opening float" amount={cashUp.float} />
      <AmountRow title="Paid in" amount={cashUp.paidIn} />
      <AmountRow title="Paid out" amount={negate(cashUp.paidOut)} />
    </Section>
    <Takings title="Takings" takings={cashUp.takings} />
    <Takings title="Arrived after the count" takings={cashUp.late} />
  </>
);

export const CashUpScreen = ({ route }: RouteProps<'CashUp'>): ReactElement => {
  const { timeZone } = useBranch();
  const query = useCashUp(route.params.cashUpId);
  const { data } = query;
  return (
    <Screen
      title={data ? `Cash-up no. ${data.period}` : 'Cash-up'}
      subtitle={data && `${formatDateTime(data.at, timeZone)}, ${data.staffName}`}
    >
      <QueryState query={query}>{(cashUp) => <Figures cashUp={cashUp} />}</QueryState>
      {query.data && <PrintButton cashUp={query.data} />}
    </Screen>
  );
};
