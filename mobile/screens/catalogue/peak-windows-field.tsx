import { LIMITS, WEEKDAY_NAMES, type RateCreate, type rateCreateSchema } from '@billiard-club/core';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useController, useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import type * as z from 'zod';

import { MoneyField, TimeField } from '@/components/form/typed-fields';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { AppForm } from '@/hooks/use-app-form';

type RateForm = AppForm<z.input<typeof rateCreateSchema>, RateCreate>;

const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0] as const;

const DaysField = ({ form, index }: { form: RateForm; index: number }): ReactElement => {
  const { field, fieldState } = useController({
    control: form.control,
    name: `peakRules.${index}.days`,
  });
  const days = field.value ?? [];
  return (
    <Field label="Days" error={fieldState.error?.message}>
      <View className="flex-row flex-wrap gap-2">
        {MONDAY_FIRST.map((day) => (
          <Chip
            key={day}
            role="checkbox"
            label={WEEKDAY_NAMES[day]}
            selected={days.includes(day)}
            onPress={() =>
              field.onChange(
                days.includes(day) ? days.filter((other) => other !== day) : [...days, day],
              )
            }
          />
        ))}
      </View>
    </Field>
  );
};

export const PeakWindowsField = ({ form }: { form: RateForm }): ReactElement => {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'peakRules' });
  const problem = form.formState.errors.peakRules;
  const overlap = problem?.root?.message ?? problem?.message;
  return (
    <Section title="Peak windows" className="gap-3">
      <Text variant="muted">A different price at set times. A window may run past midnight.</Text>
      {fields.map(({ id }, index) => (
        <Card key={id} className="gap-3">
          <DaysField form={form} index={index} />
          <View className="flex-row gap-3">
            <TimeField
              form={form}
              name={`peakRules.${index}.from`}
              label="From"
              className="flex-1"
            />
            <TimeField form={form} name={`peakRules.${index}.to`} label="To" className="flex-1" />
          </View>
          <MoneyField form={form} name={`peakRules.${index}.perHour`} label="Peak price per hour" />
          <Button
            variant="destructive-ghost"
            size="sm"
            label="Remove window"
            onPress={() => remove(index)}
          />
        </Card>
      ))}
      {!!overlap && <Notice tone="destructive" message={overlap} />}
      {fields.length < LIMITS.peakWindows && (
        <Button
          variant="outline"
          icon={Plus}
          label="Add peak window"
          onPress={() =>
            append(
              { days: [5, 6], from: '18:00', to: '23:00', perHour: '' },
              { shouldFocus: false },
            )
          }
        />
      )}
    </Section>
  );
};
