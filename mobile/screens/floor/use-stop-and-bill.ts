import { isOpen, type Session, type Table } from '@billiard-club/core';
import { useNavigation } from '@react-navigation/native';

import { act } from '@/screens/floor/act';

export const useStopAndBill = (): ((session: Session, table?: Table) => Promise<void>) => {
  const navigation = useNavigation();
  return async (session, table) => {
    if (
      table &&
      isOpen(session) &&
      !(await act('stop', { tableVersion: table.version }, session.id))
    )
      return;
    navigation.navigate('Checkout', { sessionId: session.id });
  };
};
