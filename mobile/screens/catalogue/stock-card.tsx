import {
  byId,
  LIMITS,
  reasonField,
  stockLeft,
  wholeNumber,
  type Product,
} from '@billiard-club/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import * as z from 'zod';

import { SubmitButton } from '@/components/form/submit-button';
import { TextField } from '@/components/form/text-field';
import { NumberField } from '@/components/form/typed-fields';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { useAppForm } from '@/hooks/use-app-form';
import { andRefresh } from '@/hooks/use-catalogue';
import { runAndWait, useCounter } from '@/hooks/use-counter';

const CHANGES = {
  delivery: { title: 'Delivery', quantity: 'How many arrived', action: 'Add to stock' },
  count: { title: 'Count', quantity: 'How many are on the shelf', action: 'Save count' },
  write_off: { title: 'Write off', quantity: 'How many are lost', action: 'Take from stock' },
};
const KINDS = ['delivery', 'count', 'write_off'] as const;

const schema = z.object({ qty: wholeNumber('Quantity', 0, LIMITS.stock), reason: reasonField });

interface StockSheetProps {
  product: Product;
  kind: keyof typeof CHANGES;
  onClose: () => void;
}

const StockSheet = ({ product, kind, onClose }: StockSheetProps): ReactElement => {
  const { title, quantity, action } = CHANGES[kind];
  const form = useAppForm({
    schema,
    defaultValues: { qty: NaN, reason: '' },
    errorFields: { out_of_stock: 'qty' },
    onSubmit: async ({ qty, reason }) => {
      await andRefresh(runAndWait('stock', { kind, qty, reason: reason || undefined }, product.id));
      onClose();
      toast.success('Stock updated');
    },
  });
  return (
    <Sheet
      open
      title={title}
      subtitle={product.name}
      onClose={() => void form.leave(onClose)}
      footer={<SubmitButton form={form} label={action} />}
    >
      <View className="gap-4">
        <NumberField form={form} name="qty" label={quantity} />
        <TextField
          form={form}
          name="reason"
          label={kind === 'write_off' ? 'Reason' : 'Note (optional)'}
        />
      </View>
    </Sheet>
  );
};

export const StockCard = ({ product: listed }: { product: Product }): ReactElement => {
  const product = useCounter((view) => view && byId(view.products, listed.id)) ?? listed;
  const [kind, setKind] = useState<StockSheetProps['kind'] | null>(null);
  return (
    <Card className="gap-3">
      <Text tabular variant="heading">
        {stockLeft(product)} on the shelf
      </Text>
      {product.held > 0 && <Text variant="muted">And {product.held} on bills not yet paid</Text>}
      <View className="flex-row flex-wrap gap-2">
        {KINDS.map((each) => (
          <Button
            key={each}
            size="sm"
            variant="outline"
            className="grow"
            label={CHANGES[each].title}
            onPress={() => setKind(each)}
          />
        ))}
      </View>
      {kind && <StockSheet product={product} kind={kind} onClose={() => setKind(null)} />}
    </Card>
  );
};
