import {
  changeDue,
  formatDateTime,
  formatDuration,
  multiplyAmount,
  paymentLabel,
  SALE_KIND_LABELS,
  saleReference,
  toCents,
  type Sale,
} from '@billiard-club/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PrintButton } from '@/components/print-button';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useLocalSale } from '@/hooks/use-counter';
import { useBranch, useCan, useOrganisation } from '@/hooks/use-me';
import { useMoney } from '@/hooks/use-money';
import { useSale } from '@/hooks/use-sales';
import type { RouteProps } from '@/navigation/params';
import { AmountRow, TimeRows, TotalRows } from '@/screens/checkout/bill-rows';

const Paper = ({ sale }: { sale: Sale }): ReactElement => {
  const money = useMoney();
  const club = useOrganisation();
  const { name, timeZone } = useBranch();
  const { play } = sale;
  const heading = [
    name,
    club.receiptHeader,
    `${formatDateTime(sale.createdAt, timeZone)}, served by ${sale.staffName}`,
    sale.memberName && `Member: ${sale.memberName}`,
  ];
  return (
    <Card className="gap-3">
      <View className="border-b border-dashed border-input pb-3">
        <Text variant="heading" className="text-center">
          {club.name}
        </Text>
        <Text variant="muted" className="text-center">
          {heading.filter(Boolean).join('\n')}
        </Text>
      </View>
      {sale.kind !== 'sale' && <Text variant="strong">{SALE_KIND_LABELS[sale.kind]}</Text>}
      {play && (
        <Text variant="strong">{`${play.tableName}, ${formatDuration(play.playedSeconds)} played`}</Text>
      )}
      {play?.lines.length ? (
        <TimeRows lines={play.lines} timeZone={timeZone} packageName={play.packageName} />
      ) : (
        toCents(sale.tableCharge) !== 0n && (
          <AmountRow title="Table time" amount={sale.tableCharge} />
        )
      )}
      {sale.lines.map((line, index) => (
        <AmountRow
          key={index}
          title={line.name}
          detail={`${line.qty} × ${money(line.unitPrice)}`}
          amount={multiplyAmount(line.unitPrice, line.qty)}
        />
      ))}
      <TotalRows totals={sale} />
      {sale.payments.map((payment, index) => (
        <AmountRow
          key={index}
          title={paymentLabel(payment) + (payment.ahead ? ', paid ahead' : '')}
          detail={payment.tendered ? `${money(payment.tendered)} handed over` : undefined}
          amount={payment.amount}
        />
      ))}
      {sale.balanceAfter !== null && (
        <AmountRow title="Account balance" amount={sale.balanceAfter} />
      )}
      {!!club.receiptFooter && (
        <Text variant="muted" className="text-center">
          {club.receiptFooter}
        </Text>
      )}
    </Card>
  );
};

export const ReceiptScreen = ({ route, navigation }: RouteProps<'Receipt'>): ReactElement => {
  const { saleId } = route.params;
  const money = useMoney();
  const local = useLocalSale(saleId);
  const query = useSale(saleId, !local);
  const sale = local ?? query.data;
  const change = changeDue(sale?.payments ?? []);
  const isProvisional = sale?.receiptNo === 0;
  const canRefund = useCan('sessions.void') && sale && !isProvisional && sale.kind !== 'refund';
  const title = sale ? `Receipt no. ${sale.receiptNo}` : 'Receipt';
  // Straight after a payment, the screens behind this one belong to a bill that is now closed.
  const isLookUp = navigation.getState().routes.some(({ name }) => name === 'Receipts');
  // After a reload the sale is no longer one just made here. A refund never is.
  const isReprint = isLookUp || (!local && sale?.kind !== 'refund');
  const done = (): void => (isLookUp ? navigation.goBack() : navigation.popToTop());

  return (
    <Screen
      title={isProvisional ? 'Provisional receipt' : title}
      onBack={done}
      footer={<Button size="lg" label="Done" onPress={done} />}
    >
      {toCents(change) > 0n && (
        <Card tone="primary" className="items-center gap-0">
          <Text variant="heading">Change</Text>
          <Text tabular variant="display">
            {money(change)}
          </Text>
        </Card>
      )}
      {isProvisional && (
        <Notice
          tone="accent"
          message={`Reference ${saleReference(saleId)}. The sale is saved on this device, and gets its number when it reaches the server.`}
        />
      )}
      {sale && <PrintButton sale={sale} auto={!isReprint} copy={isReprint} />}
      <QueryState query={{ ...query, data: sale }}>{(found) => <Paper sale={found} />}</QueryState>
      {canRefund && (
        <Button
          variant="destructive-ghost"
          label="Refund"
          onPress={() => navigation.replace('Refund', { saleId })}
        />
      )}
    </Screen>
  );
};
