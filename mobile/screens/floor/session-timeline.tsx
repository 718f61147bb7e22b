import { byId, formatClock, type Session, type SessionEvent } from '@billiard-club/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useCounter } from '@/hooks/use-counter';

const EVENT_NAMES: Record<SessionEvent['type'], string> = {
  start: 'Started on',
  pause: 'Paused',
  resume: 'Resumed',
  transfer: 'Transferred to',
  stop: 'Stopped',
};

const describeEvent = (session: Session, event: SessionEvent): string => {
  const rate = byId(session.rates, event.rateId);
  return [EVENT_NAMES[event.type], event.tableName, rate && `(${rate.name})`]
    .filter(Boolean)
    .join(' ');
};

export const SessionTimeline = ({ session }: { session: Session }): ReactElement => {
  const staff = useCounter((view) => view?.staff) ?? [];
  const entries = [
    ...session.events.map((event) => ({ ...event, text: describeEvent(session, event) })),
    ...session.activity,
  ].sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
  return (
    <Section title="Timeline">
      <View>
        {entries.map(({ at, text, staffId }, index) => (
          <View key={index} className="flex-row gap-3">
            <Text tabular variant="muted" className="min-w-11 py-1.5">
              {formatClock(at, session.timeZone)}
            </Text>
            <View className="flex-1 border-l-2 border-border py-1.5 pl-3">
              <Text variant="label">{text}</Text>
              <Text variant="caption">{byId(staff, staffId)?.name ?? 'Former staff'}</Text>
            </View>
          </View>
        ))}
      </View>
    </Section>
  );
};
