import type { Session, Table } from '@billiard-club/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { act } from '@/screens/floor/act';
import type { SessionSheetProps } from '@/screens/floor/transfer-sheet';

export const voidSession = (
  session: Session,
  table: Table,
  itemsConsumed?: boolean,
): Promise<boolean> => act('void', { tableVersion: table.version, itemsConsumed }, session.id);

/** Asks what became of a bill's items, so that the stock stays right. */
export const VoidSheet = ({ session, table, onClose }: SessionSheetProps): ReactElement => (
  <Sheet open title="What happened to the items?" onClose={onClose}>
    <View>
      <ListRow
        title="They were consumed"
        subtitle="They come out of stock"
        onPress={() => voidSession(session, table, true)}
      />
      <ListRow
        title="They are back on the shelf"
        subtitle="They stay in stock"
        onPress={() => voidSession(session, table, false)}
      />
    </View>
  </Sheet>
);
