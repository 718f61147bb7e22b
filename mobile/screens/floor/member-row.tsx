import type { MemberBrief, Tier } from '@billiard-club/core';
import Award from 'lucide-react-native/icons/award';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { MemberPickerSheet } from '@/components/member-picker-sheet';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { describeTier } from '@/lib/describe-tier';

interface MemberRowProps {
  name?: string | null;
  tier?: Tier | null;
  disabled?: boolean;
  onPick: (member: MemberBrief | null) => unknown;
}

export const MemberRow = ({ name, tier, disabled, onPick }: MemberRowProps): ReactElement => {
  const [open, setOpen] = useState(false);
  return (
    <View className="gap-2">
      <ListRow
        icon={User}
        title={name ?? 'Attach a member'}
        subtitle={name ? 'Member' : 'Search by name or phone'}
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      {tier?.active && <Notice tone="primary" icon={Award} message={describeTier(tier)} />}
      <MemberPickerSheet open={open} onClose={() => setOpen(false)} onPick={onPick} />
    </View>
  );
};
