import { useNavigation } from '@react-navigation/native';
import type { DefaultValues, FieldValues, Path } from 'react-hook-form';
import type * as z from 'zod';

import { useAppForm, type AppForm } from '@/hooks/use-app-form';
import { andRefresh, useWriter, type CreateOf, type Resource } from '@/hooks/use-catalogue';

interface RecordFormOptions<Name, Input extends FieldValues, Output> {
  resource: Name;
  /** Left out for a new record. */
  id: string | undefined;
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
}

/** A form that saves one named record and goes back. */
export const useRecordForm = <
  Name extends Resource,
  Input extends { name: string },
  Output extends CreateOf<Name>,
>({
  resource,
  id,
  ...options
}: RecordFormOptions<Name, Input, Output>): AppForm<Input, Output> => {
  const navigation = useNavigation();
  const writer = useWriter();
  return useAppForm<Input, Output>({
    ...options,
    errorFields: { name_taken: 'name' as Path<NoInfer<Input>> },
    onSubmit: async (values) => {
      await andRefresh(writer.save(resource, values, { id }));
      navigation.goBack();
    },
  });
};
