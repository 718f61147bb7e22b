import {
  describeBillLine,
  negate,
  toCents,
  type Amount,
  type Bill,
  type BillLine,
} from '@billiard-club/core';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useMoney } from '@/hooks/use-money';

interface AmountRowProps {
  title: string;
  detail?: string;
  amount: Amount;
  strong?: boolean;
  /** A control, before the amount. */
  children?: ReactNode;
}

export const AmountRow = ({
  title,
  detail,
  amount,
  strong,
  children,
}: AmountRowProps): ReactElement => {
  const money = useMoney();
  const variant = strong ? 'title' : 'body';
  return (
    <View className={`flex-row items-center gap-2 ${strong ? 'border-t border-border pt-2' : ''}`}>
      <View className="flex-1">
        <Text variant={variant}>{title}</Text>
        {!!detail && <Text variant="muted">{detail}</Text>}
      </View>
      {children}
      <Text tabular variant={variant} className="min-w-16 text-right">
        {money(amount)}
      </Text>
    </View>
  );
};

interface TimeRowsProps {
  lines: readonly BillLine[];
  timeZone: string;
  packageName?: string | null;
}

export const TimeRows = ({ lines, ...options }: TimeRowsProps): ReactElement[] => {
  const money = useMoney();
  return lines.map((line, index) => (
    <AmountRow
      key={index}
      {...describeBillLine(line, { ...options, money })}
      amount={line.amount}
    />
  ));
};

type Totals = Pick<Bill, 'discount' | 'manualDiscount' | 'rounding' | 'total'> & {
  adjustment?: Amount;
};

export const TotalRows = ({ totals }: { totals: Totals }): ReactElement => (
  <>
    {Object.entries({
      'Member discount': negate(totals.discount),
      Discount: negate(totals.manualDiscount),
      Rounding: totals.rounding,
      Adjustment: totals.adjustment,
    }).map(
      ([title, amount]) =>
        !!amount &&
        toCents(amount) !== 0n && <AmountRow key={title} title={title} amount={amount} />,
    )}
    <AmountRow strong title="Total" amount={totals.total} />
  </>
);
