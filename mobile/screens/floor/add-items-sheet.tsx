import type { Product, Session } from '@billiard-club/core';
import type { ReactElement } from 'react';

import { ProductPickerSheet } from '@/components/product-picker-sheet';
import { toast } from '@/components/ui/toast';
import { act } from '@/screens/floor/act';

interface AddItemsSheetProps {
  session: Session;
  onClose: () => void;
}

export const AddItemsSheet = ({ session, onClose }: AddItemsSheetProps): ReactElement => {
  const onBill = session.items.map(({ qty, name }) => `${qty} × ${name}`).join(', ');
  const add = async ({ id, name }: Product): Promise<void> => {
    if (await act('items', { productId: id, qty: 1 }, session.id))
      toast.success(`${name} added to ${session.tableName}`);
  };
  return (
    <ProductPickerSheet
      open
      subtitle={`${session.tableName}: ${onBill || 'no items yet'}`}
      onClose={onClose}
      onPick={add}
    />
  );
};
