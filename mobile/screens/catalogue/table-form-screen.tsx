import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { ChoiceField, SelectField } from '@/components/form/choice-fields';
import { SubmitButton } from '@/components/form/submit-button';
import { TextField } from '@/components/form/text-field';
import { MoneyField, NumberField } from '@/components/form/typed-fields';
import { Screen } from '@/components/screen';
import { Notice } from '@/components/ui/notice';
import { useCan } from '@/hooks/use-me';
import { useMoney } from '@/hooks/use-money';
import type { RouteProps } from '@/navigation/params';

import { hourlyPrice, KIND_LABELS, optionsOf } from './labels';
import { RecordActions } from './record-actions';
import { RecordLoader } from './record-loader';
import { StepFields } from './step-fields';
import { tableNames } from './table-names';
import { MOST_AT_ONCE, useTableForm, type TableFormProps } from './use-table-form';

const PRICING_OPTIONS = optionsOf({ existing: 'Existing rate', new: 'New price' });

const TableForm = (props: TableFormProps): ReactElement => {
  const { table, rates } = props;
  const form = useTableForm(props);
  const money = useMoney();
  const mayPrice = useCan('pricing.edit');
  const [name, count, pricing] = useWatch({
    control: form.control,
    name: ['name', 'count', 'pricing'],
  });
  const names = count > 1 && count <= MOST_AT_ONCE ? tableNames(name.trim(), count) : null;
  const addLabel = names ? `Add ${count} tables` : 'Add table';

  if (rates.length === 0 && !mayPrice) {
    return (
      <Screen title="New table">
        <Notice message="A table needs a rate. Ask someone who can edit pricing to add one first." />
      </Screen>
    );
  }
  return (
    <Screen
      title={table?.name ?? 'New table'}
      footer={<SubmitButton form={form} label={table ? 'Save' : addLabel} />}
    >
      <View className="flex-row gap-3">
        <View className="flex-[2]">
          <TextField
            form={form}
            name="name"
            label="Name"
            hint={names ? `Adds ${names[0]} to ${names.at(-1)}` : undefined}
          />
        </View>
        {!table && <NumberField form={form} name="count" label="How many" className="flex-1" />}
      </View>
      <ChoiceField
        form={form}
        name="kind"
        label="Type"
        layout="segmented"
        options={optionsOf(KIND_LABELS)}
      />
      {rates.length > 0 && mayPrice && (
        <ChoiceField
          form={form}
          name="pricing"
          label="Price"
          layout="segmented"
          options={PRICING_OPTIONS}
        />
      )}
      {pricing === 'existing' ? (
        <SelectField
          form={form}
          name="rateId"
          label="Rate"
          options={rates.map((rate) => ({
            value: rate.id,
            label: `${rate.name}, ${hourlyPrice(rate, money)}`,
          }))}
        />
      ) : (
        <>
          <MoneyField form={form} name="perHour" label="Price per hour" />
          <StepFields form={form} />
        </>
      )}
      <RecordActions resource="tables" record={table} form={form} />
    </Screen>
  );
};

export const TableFormScreen = ({ route }: RouteProps<'TableForm'>): ReactElement => (
  <RecordLoader resource="tables" title="Table" id={route.params?.tableId}>
    {(table, tables) => (
      <RecordLoader resource="rates" title="Table">
        {(_, rates) => <TableForm table={table} tables={tables} rates={rates} />}
      </RecordLoader>
    )}
  </RecordLoader>
);
