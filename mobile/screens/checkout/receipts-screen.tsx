import { byMethod, formatDateTime, paymentLabel, SALE_KIND_LABELS } from '@billiard-club/core';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactElement } from 'react';

import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { SearchField } from '@/components/ui/search-field';
import { useBranch } from '@/hooks/use-me';
import { useMoney } from '@/hooks/use-money';
import { useReceipts } from '@/hooks/use-sales';
import type { RouteProps } from '@/navigation/params';

const NONE_TODAY = { title: 'No receipts yet today', message: 'Find an older one by its number.' };
const NO_MATCH = { title: 'No such receipt', message: 'Check the number or the reference.' };

export const ReceiptsScreen = ({ navigation }: RouteProps<'Receipts'>): ReactElement => {
  const money = useMoney();
  const { timeZone } = useBranch();
  const [search, setSearch] = useState('');
  const query = useReceipts(search.trim());

  return (
    <Screen
      title="Today's receipts"
      scroll={false}
      toolbar={
        <SearchField
          label="Receipt number or reference"
          maxLength={40}
          value={search}
          onChangeText={setSearch}
        />
      }
    >
      <PagedList
        query={query}
        empty={<EmptyState icon={ReceiptText} {...(search ? NO_MATCH : NONE_TODAY)} />}
        renderRow={(sale) => (
          <ListRow
            title={`No. ${sale.receiptNo}, ${(sale.kind === 'sale' && sale.play?.tableName) || SALE_KIND_LABELS[sale.kind]}`}
            subtitle={[
              formatDateTime(sale.createdAt, timeZone),
              ...byMethod(sale.payments).map(paymentLabel),
            ].join(', ')}
            value={money(sale.total)}
            onPress={() => navigation.navigate('Receipt', { saleId: sale.id })}
          />
        )}
      />
    </Screen>
  );
};
