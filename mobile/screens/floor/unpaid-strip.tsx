import { amountDue, billSession, isUnpaid } from '@billiard-club/core';
import { useNavigation } from '@react-navigation/native';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import { counterNow, useCounter } from '@/hooks/use-counter';
import { useMoney } from '@/hooks/use-money';
import { customerName } from '@/screens/floor/session-status';

export const UnpaidStrip = (): ReactElement | null => {
  const navigation = useNavigation();
  const money = useMoney();
  const unpaid = useCounter((view) => view?.sessions.filter(isUnpaid) ?? []);
  if (unpaid.length === 0) return null;
  return (
    <Section title="Unpaid">
      <ScrollView horizontal contentContainerClassName="gap-2">
        {unpaid.map((session) => {
          const due = money(amountDue(billSession(session, counterNow()).total, session));
          const label = [session.tableName, customerName(session), due].filter(Boolean).join(' · ');
          return (
            <Button
              key={session.id}
              variant="accent"
              icon={Receipt}
              label={label}
              aria-label={`Unpaid: ${label}`}
              onPress={() => navigation.navigate('Session', { sessionId: session.id })}
            />
          );
        })}
      </ScrollView>
    </Section>
  );
};
