import {
  LIMITS,
  negate,
  paymentLabel,
  planRefund,
  refundable,
  type SaleDetail,
} from '@billiard-club/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Button } from '@/components/ui/button';
import { confirm } from '@/components/ui/confirm';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Stepper } from '@/components/ui/stepper';
import { SwitchRow } from '@/components/ui/switch-row';
import { runAndWait } from '@/hooks/use-counter';
import { useMoney } from '@/hooks/use-money';
import { useSale } from '@/hooks/use-sales';
import { newId } from '@/lib/ids';
import type { RouteProps } from '@/navigation/params';
import { AmountRow } from '@/screens/checkout/bill-rows';

const RefundForm = ({ sale }: { sale: SaleDetail }): ReactElement => {
  const navigation = useNavigation();
  const money = useMoney();
  const left = refundable(sale);
  // One id through every try, so that a lost answer cannot refund twice.
  const [id] = useState(newId);
  const [wanted, setWanted] = useState(left.quantities);
  const [withTable, setWithTable] = useState(true);
  const [restock, setRestock] = useState(false);

  const quantities = left.quantities.map((most, index) => Math.min(most, wanted[index] ?? 0));
  const lines = quantities.flatMap((qty, lineIndex) => (qty > 0 ? [{ lineIndex, qty }] : []));
  const table = left.table && withTable;
  const isWhole = table === left.table && quantities.join() === left.quantities.join();
  const choice = isWhole ? {} : { lines, table };
  const plan = isWhole || table || lines.length > 0 ? planRefund(sale, choice) : null;
  const label = plan ? `Refund ${money(plan.total)}` : 'Choose what to refund';

  const submit = (reason: string): Promise<unknown> =>
    runAndWait('refund', { id, ...choice, restock, reason }, sale.id);
  const refund = async (): Promise<void> => {
    const input = { label: 'Reason', maxLength: LIMITS.reasonLength, submit };
    if (
      (await confirm({ title: `${label}?`, confirmLabel: 'Refund', destructive: true, input })) !==
      null
    ) {
      navigation.dispatch(StackActions.replace('Receipt', { saleId: id }));
    }
  };

  return (
    <Screen
      title="Refund"
      subtitle={`Receipt no. ${sale.receiptNo}`}
      footer={
        <Button size="lg" variant="destructive" label={label} disabled={!plan} onPress={refund} />
      }
    >
      {left.table && (
        <SwitchRow
          label="Table time"
          hint={money(sale.tablePaid)}
          value={table}
          onChange={setWithTable}
        />
      )}
      {sale.lines.map(({ name, qty, paid }, index) => (
        <ListRow
          key={index}
          title={name}
          subtitle={`${qty} sold for ${money(paid)}`}
          trailing={
            <Stepper
              label={name}
              value={quantities[index] ?? 0}
              max={left.quantities[index]}
              onChange={(next) =>
                setWanted(quantities.map((each, at) => (at === index ? next : each)))
              }
            />
          }
        />
      ))}
      {lines.length > 0 && (
        <SwitchRow label="Put back in stock" value={restock} onChange={setRestock} />
      )}
      {plan?.payments.map((payment, index) => (
        <AmountRow
          key={index}
          title={paymentLabel(payment)}
          detail="To give back"
          amount={negate(payment.amount)}
        />
      ))}
    </Screen>
  );
};

export const RefundScreen = ({ route }: RouteProps<'Refund'>): ReactElement => {
  const query = useSale(route.params.saleId, true);
  if (query.data && refundable(query.data).isAnyLeft) return <RefundForm sale={query.data} />;
  return (
    <Screen title="Refund">
      <QueryState query={query}>
        {() => <Notice message="Nothing on this receipt is left to refund." />}
      </QueryState>
    </Screen>
  );
};
