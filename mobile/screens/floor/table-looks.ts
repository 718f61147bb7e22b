import { formatClock, type Table, type TableKind, type TableState } from '@billiard-club/core';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Wrench from 'lucide-react-native/icons/wrench';

import type { LucideIcon } from '@/components/ui/icon';

export const KIND_LABELS: Record<TableKind, string> = {
  snooker: 'Snooker',
  pool: 'Pool',
  other: 'Other',
};

export const STATE_ICONS: Record<TableState, LucideIcon> = {
  free: CircleCheck,
  in_play: Play,
  paused: Pause,
  reserved: CalendarClock,
  out_of_service: Wrench,
};

export const describeHold = (table: Table, timeZone: string): string =>
  [table.note, table.reservedFor && formatClock(table.reservedFor, timeZone)]
    .filter(Boolean)
    .join(' · ');
