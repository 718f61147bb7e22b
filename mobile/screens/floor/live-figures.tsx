import { billSession, formatTimer, type Session } from '@billiard-club/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/use-counter';
import { useMoney } from '@/hooks/use-money';
import { sessionAlert } from '@/screens/floor/session-status';

interface LiveFiguresProps {
  session: Session;
  color: string;
  large?: boolean;
}

/** The time played and the bill so far, ticking. */
export const LiveFigures = ({ session, color, large }: LiveFiguresProps): ReactElement => {
  const now = useNow();
  const money = useMoney();
  const bill = billSession(session, now);
  const alert = sessionAlert(session, bill, now);
  return (
    <View className={large ? 'items-center gap-1' : 'items-start'}>
      <Text tabular variant={large ? 'display' : 'title'} style={{ color }}>
        {formatTimer(bill.playedSeconds)}
      </Text>
      <Text tabular variant={large ? 'title' : 'heading'} style={{ color }}>
        {money(bill.total)}
      </Text>
      {alert && (
        <View className={alert.urgent ? 'mt-1 rounded-md bg-card px-1.5 py-0.5' : undefined}>
          <Text tabular variant="label" style={alert.urgent ? undefined : { color }}>
            {alert.text}
          </Text>
        </View>
      )}
    </View>
  );
};
