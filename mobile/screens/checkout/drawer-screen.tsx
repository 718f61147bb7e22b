import {
  amountField,
  DRAWER_ENTRY_LABELS,
  drawerEntrySchema,
  isOpen,
  isUnpaid,
  reasonField,
  type DrawerEntry,
} from '@billiard-club/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import * as z from 'zod';

import { SubmitButton } from '@/components/form/submit-button';
import { TextField } from '@/components/form/text-field';
import { MoneyField } from '@/components/form/typed-fields';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { useAppForm } from '@/hooks/use-app-form';
import { runAndWait, useCounter } from '@/hooks/use-counter';
import { useDrawer } from '@/hooks/use-drawer';
import { useBranch } from '@/hooks/use-me';
import { newId } from '@/lib/ids';
import type { RouteProps } from '@/navigation/params';
import { AmountRow } from '@/screens/checkout/bill-rows';
import { DrawerEntrySheet } from '@/screens/checkout/drawer-entry-sheet';

const schema = z.object({ counted: amountField, reason: reasonField });

const Warnings = (): ReactElement => {
  const { open, unpaid, unsent } = useCounter((view) => ({
    open: view?.sessions.filter(isOpen).length,
    unpaid: view?.sessions.filter(isUnpaid).length,
    unsent: view?.unsentIds.length,
  }));
  return (
    <>
      {!!open && <Notice tone="accent" message={`Tables still in play: ${open}`} />}
      {!!unpaid && <Notice tone="accent" message={`Unpaid bills: ${unpaid}`} />}
      {!!unsent && (
        <Notice
          tone="accent"
          message="This device has changes that are not sent yet. The cash-up will leave them out."
        />
      )}
    </>
  );
};

export const DrawerScreen = ({ navigation }: RouteProps<'Drawer'>): ReactElement => {
  const branchId = useBranch().id;
  const query = useDrawer(branchId);
  const [id] = useState(newId);
  const [entering, setEntering] = useState<DrawerEntry['kind'] | null>(null);
  const form = useAppForm({
    schema,
    defaultValues: { counted: undefined, reason: '' },
    onSubmit: async (values) => {
      await runAndWait('cashUp', { id, branchId, ...values });
      navigation.replace('CashUp', { cashUpId: id });
    },
  });
  const lastId = query.data?.lastCashUpId;
  const closeEntry = (): void => {
    setEntering(null);
    void query.refetch();
  };

  return (
    <Screen title="Cash-up" footer={<SubmitButton form={form} label="Store the count" />}>
      <Warnings />
      <Section title="Since the last count" className="gap-3">
        <QueryState query={query}>
          {({ entries }) =>
            entries.map(({ kind, reason, amount }, index) => (
              <AmountRow
                key={index}
                title={DRAWER_ENTRY_LABELS[kind]}
                detail={reason ?? undefined}
                amount={amount}
              />
            ))
          }
        </QueryState>
        <View className="flex-row flex-wrap gap-2">
          {drawerEntrySchema.shape.kind.options.map((kind) => (
            <Button
              key={kind}
              size="sm"
              variant="outline"
              className="grow"
              label={DRAWER_ENTRY_LABELS[kind]}
              onPress={() => setEntering(kind)}
            />
          ))}
        </View>
      </Section>
      <MoneyField
        form={form}
        name="counted"
        label="Cash in the drawer"
        hint="Count it all, with the float. The expected sum is shown afterwards."
      />
      <TextField form={form} name="reason" label="Note (optional)" />
      {!!lastId && (
        <Button
          variant="ghost"
          label="See the last cash-up"
          onPress={() => navigation.navigate('CashUp', { cashUpId: lastId })}
        />
      )}
      {entering && <DrawerEntrySheet kind={entering} onClose={closeEntry} />}
    </Screen>
  );
};
