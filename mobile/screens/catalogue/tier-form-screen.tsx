import {
  amountField,
  tierCreateSchema,
  type Amount,
  type Rate,
  type Tier,
} from '@billiard-club/core';
import type { ReactElement } from 'react';
import * as z from 'zod';

import { SwitchField } from '@/components/form/choice-fields';
import { SubmitButton } from '@/components/form/submit-button';
import { TextField } from '@/components/form/text-field';
import { MoneyField, PercentField } from '@/components/form/typed-fields';
import { Screen } from '@/components/screen';
import { Section } from '@/components/ui/section';
import { useMoney } from '@/hooks/use-money';
import type { RouteProps } from '@/navigation/params';

import { hourlyPrice } from './labels';
import { RecordActions } from './record-actions';
import { RecordLoader } from './record-loader';
import { useRecordForm } from './use-record-form';

const BLANK = { name: '', discountPct: '0', rights: '', active: true };

const withoutBlanks = (prices: Record<string, Amount | null>): Record<string, Amount> =>
  Object.fromEntries(Object.entries(prices).flatMap(([id, price]) => (price ? [[id, price]] : [])));

const schema = tierCreateSchema.extend({
  rateOverrides: z.record(z.string(), amountField.nullable()).transform(withoutBlanks),
});

const TierForm = ({ tier, rates }: { tier: Tier | undefined; rates: Rate[] }): ReactElement => {
  const money = useMoney();
  // The tier's prices at other branches have no field here, and are saved as they were.
  const rateOverrides = {
    ...Object.fromEntries(rates.map(({ id }) => [id, null])),
    ...tier?.rateOverrides,
  };
  const form = useRecordForm({
    resource: 'tiers',
    id: tier?.id,
    schema,
    defaultValues: { ...(tier ?? BLANK), rateOverrides },
  });
  return (
    <Screen title={tier?.name ?? 'New tier'} footer={<SubmitButton form={form} label="Save" />}>
      <TextField form={form} name="name" label="Name" />
      <PercentField
        form={form}
        name="discountPct"
        label="Discount"
        hint="Off table time, not products"
      />
      <TextField
        form={form}
        name="rights"
        label="Rights"
        multiline
        hint="Staff see this when they attach the member"
      />
      <SwitchField
        form={form}
        name="active"
        label="Active"
        hint="Switched off, its members pay the usual prices"
      />
      {rates.length > 0 && (
        <Section title="Hourly prices for this tier" className="gap-3">
          {rates.map((rate) => (
            <MoneyField
              key={rate.id}
              form={form}
              name={`rateOverrides.${rate.id}`}
              label={rate.name}
              hint={`Leave blank for the usual ${hourlyPrice(rate, money)}`}
            />
          ))}
        </Section>
      )}
      <RecordActions resource="tiers" record={tier} form={form} />
    </Screen>
  );
};

export const TierFormScreen = ({ route }: RouteProps<'TierForm'>): ReactElement => (
  <RecordLoader resource="tiers" title="Tier" id={route.params?.tierId}>
    {(tier) => (
      <RecordLoader resource="rates" title="Tier">
        {(_, rates) => <TierForm tier={tier} rates={rates} />}
      </RecordLoader>
    )}
  </RecordLoader>
);
