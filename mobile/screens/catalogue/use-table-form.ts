import {
  invalidField,
  nameField,
  rateCreateSchema,
  tableCreateSchema,
  wholeNumber,
  type Rate,
  type Table,
} from '@billiard-club/core';
import { useNavigation } from '@react-navigation/native';
import * as z from 'zod';

import { useAppForm, type AppForm } from '@/hooks/use-app-form';
import { andRefresh, useWriter } from '@/hooks/use-catalogue';
import { useBranch } from '@/hooks/use-me';

import { KIND_LABELS } from './labels';
import { freeName, isTaken, tableNames } from './table-names';

export const MOST_AT_ONCE = 50;

const { name, kind, rateId } = tableCreateSchema.shape;
const { perHour, billingStepMin, minimumMin } = rateCreateSchema.shape;
const tableFields = z.object({ name, kind, count: wholeNumber('How many', 1, MOST_AT_ONCE) });

const schema = z.discriminatedUnion('pricing', [
  tableFields.extend({ pricing: z.literal('existing'), rateId }),
  tableFields.extend({ pricing: z.literal('new'), perHour, billingStepMin, minimumMin }),
]);

type Values = z.output<typeof schema>;
type Fields = z.input<typeof tableFields> &
  Partial<Pick<Rate, 'perHour' | 'billingStepMin' | 'minimumMin'>> & {
    pricing: Values['pricing'];
    rateId?: string;
  };

export interface TableFormProps {
  table: Table | undefined;
  tables: Table[];
  rates: Rate[];
}

/** Saves one table or a row of them, with a new rate if a price was typed. */
export const useTableForm = ({ table, tables, rates }: TableFormProps): AppForm<Fields, Values> => {
  const navigation = useNavigation();
  const branchId = useBranch().id;
  const writer = useWriter();
  const others = tables.filter(({ id }) => id !== table?.id && !writer.made(id));

  const saveRate = async (values: Values): Promise<string> => {
    if (values.pricing === 'existing') return values.rateId;
    const rateName = freeName(
      KIND_LABELS[values.kind],
      rates.filter(({ id }) => !writer.made(id)),
    );
    return writer.save('rates', rateCreateSchema.parse({ ...values, branchId, name: rateName }));
  };

  const save = async (values: Values): Promise<void> => {
    const names = tableNames(values.name, values.count);
    for (const each of names) {
      const problem = nameField.safeParse(each).error?.issues[0]?.message;
      if (problem) throw invalidField('name', problem);
      if (
        !table?.archived &&
        isTaken(
          each,
          others.filter((other) => !other.archived),
        )
      ) {
        throw invalidField('name', `There is already a table called ${each}`);
      }
    }
    const shared = { branchId, kind: values.kind, rateId: await saveRate(values) };
    // One at a time, since each new table goes to the end of the Floor.
    for (const [slot, each] of names.entries()) {
      await writer.save('tables', { ...shared, name: each }, { id: table?.id, slot });
    }
  };

  const like = table ?? tables.at(-1);
  const defaultValues = {
    name: table?.name ?? freeName('T1', tables),
    kind: like?.kind ?? 'pool',
    count: 1,
    pricing: rates.length > 0 ? ('existing' as const) : ('new' as const),
    rateId: like?.rateId ?? rates[0]?.id,
    perHour: '',
    billingStepMin: 1,
    minimumMin: 0,
  };

  return useAppForm<Fields, Values>({
    schema,
    defaultValues,
    errorFields: { name_taken: 'name' },
    onSubmit: async (values) => {
      await andRefresh(save(values));
      navigation.goBack();
    },
  });
};
