import { productCreateSchema, type Product } from '@billiard-club/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { ChoiceField, SwitchField } from '@/components/form/choice-fields';
import { SubmitButton } from '@/components/form/submit-button';
import { TextField } from '@/components/form/text-field';
import { MoneyField, NumberField } from '@/components/form/typed-fields';
import { Screen } from '@/components/screen';
import { useBranch } from '@/hooks/use-me';
import type { RouteProps } from '@/navigation/params';

import { CATEGORY_LABELS, optionsOf } from './labels';
import { RecordActions } from './record-actions';
import { RecordLoader } from './record-loader';
import { StockCard } from './stock-card';
import { useRecordForm } from './use-record-form';

const BLANK = {
  name: '',
  category: 'drink' as const,
  price: '',
  trackStock: false,
  stock: 0,
  lowStockAt: 5,
};

const ProductForm = ({ product }: { product: Product | undefined }): ReactElement => {
  const branchId = useBranch().id;
  const form = useRecordForm({
    resource: 'products',
    id: product?.id,
    schema: productCreateSchema,
    // A counted stock is not sent back: that would undo the sales made while the form was open.
    defaultValues: {
      ...BLANK,
      ...product,
      branchId,
      ...(product?.trackStock && { stock: undefined }),
    },
  });
  const trackStock = useWatch({ control: form.control, name: 'trackStock' });
  return (
    <Screen
      title={product?.name ?? 'New product'}
      footer={<SubmitButton form={form} label="Save" />}
    >
      {product?.trackStock && !product.archived && <StockCard product={product} />}
      <TextField form={form} name="name" label="Name" />
      <MoneyField form={form} name="price" label="Price" />
      <ChoiceField
        form={form}
        name="category"
        label="Category"
        options={optionsOf(CATEGORY_LABELS)}
      />
      <SwitchField
        form={form}
        name="trackStock"
        label="Count stock"
        hint="Selling stops when none is left"
      />
      {trackStock && !product?.trackStock && (
        <NumberField form={form} name="stock" label="In stock" />
      )}
      {trackStock && <NumberField form={form} name="lowStockAt" label="Low-stock warning at" />}
      <RecordActions resource="products" record={product} form={form} />
    </Screen>
  );
};

export const ProductFormScreen = ({ route }: RouteProps<'ProductForm'>): ReactElement => (
  <RecordLoader resource="products" title="Product" id={route.params?.productId}>
    {(product) => <ProductForm product={product} />}
  </RecordLoader>
);
