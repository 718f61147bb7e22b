import { isOpen, LIMITS, type Session, type Table } from '@billiard-club/core';
import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Banknote from 'lucide-react-native/icons/banknote';
import Clock from 'lucide-react-native/icons/clock';
import Hash from 'lucide-react-native/icons/hash';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Stepper } from '@/components/ui/stepper';
import { useCounter } from '@/hooks/use-counter';
import { useCan } from '@/hooks/use-me';
import { act } from '@/screens/floor/act';
import { CorrectTimesSheet } from '@/screens/floor/correct-times-sheet';
import { MemberRow } from '@/screens/floor/member-row';
import { PackageSheet } from '@/screens/floor/package-sheet';
import { TransferSheet } from '@/screens/floor/transfer-sheet';
import { voidSession, VoidSheet } from '@/screens/floor/void-sheet';

const SHEETS = {
  transfer: TransferSheet,
  package: PackageSheet,
  times: CorrectTimesSheet,
  void: VoidSheet,
};

export const SessionOptions = ({
  session,
  table,
}: {
  session: Session;
  table: Table;
}): ReactElement => {
  const [sheet, setSheet] = useState<keyof typeof SHEETS | null>(null);
  const navigation = useNavigation();
  const canVoid = useCan('sessions.void');
  const hasPackages = useCounter((view) => !!view?.packages.length);
  const { id, framesPlayed } = session;
  const OpenSheet = sheet && SHEETS[sheet];
  return (
    <Section title="Session">
      <View>
        <MemberRow
          name={session.memberName}
          tier={session.tier}
          onPick={(member) =>
            (member?.id ?? null) !== session.memberId &&
            act('customer', { memberId: member?.id ?? null }, id)
          }
        />
        {session.events.length > 0 && (
          <>
            <ListRow
              icon={Hash}
              title="Frames"
              trailing={
                <Stepper
                  label="frames"
                  value={framesPlayed}
                  onChange={(count) => act('frames', { count: count - framesPlayed }, id)}
                />
              }
            />
            <ListRow
              icon={Users}
              title="Players"
              trailing={
                <Stepper
                  label="players"
                  min={1}
                  max={LIMITS.players}
                  value={session.players}
                  onChange={(players) => act('customer', { players }, id)}
                />
              }
            />
            {(hasPackages || session.package) && (
              <ListRow
                icon={Ticket}
                title="Package"
                subtitle={session.package?.name ?? 'None'}
                onPress={() => setSheet('package')}
              />
            )}
            {isOpen(session) && (
              <ListRow
                icon={ArrowLeftRight}
                title="Transfer"
                onPress={() => setSheet('transfer')}
              />
            )}
            {isOpen(session) && (
              <ListRow
                icon={Banknote}
                title="Pay ahead"
                onPress={() => navigation.navigate('PayAhead', { sessionId: id })}
              />
            )}
            <ListRow icon={Clock} title="Correct the times" onPress={() => setSheet('times')} />
          </>
        )}
      </View>
      {canVoid && (
        <Button
          variant="destructive-ghost"
          label="Void"
          onPress={() =>
            session.items.length > 0 ? setSheet('void') : voidSession(session, table)
          }
        />
      )}
      {OpenSheet && <OpenSheet session={session} table={table} onClose={() => setSheet(null)} />}
    </Section>
  );
};
