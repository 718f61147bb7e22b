import { byId, type MemberBrief } from '@billiard-club/core';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { RegisterMemberSheet } from '@/components/register-member-sheet';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { Loading } from '@/components/ui/spinner';
import { rememberMember, useCounter } from '@/hooks/use-counter';
import { useCan } from '@/hooks/use-me';
import { useMemberLookup } from '@/hooks/use-member-lookup';
import { describeTier } from '@/lib/describe-tier';
import { useIsOffline } from '@/stores/connection';

interface MemberPickerSheetProps {
  open: boolean;
  onClose: () => void;
  /** `null` is for no member. The sheet then asks to be closed. */
  onPick: (member: MemberBrief | null) => unknown;
}

const MemberPicker = ({ onClose, onPick }: MemberPickerSheetProps): ReactElement => {
  const [search, setSearch] = useState('');
  const [registering, setRegistering] = useState(false);
  const { members, searching, failed } = useMemberLookup(search);
  const tiers = useCounter((view) => view?.tiers) ?? [];
  const canRegister = useCan('members.edit');
  const offline = useIsOffline();
  const pick = (member: MemberBrief | null): void => {
    if (member) rememberMember(member);
    onClose();
    onPick(member);
  };

  if (registering) {
    return (
      <RegisterMemberSheet
        search={search.trim()}
        onClose={() => setRegistering(false)}
        onRegistered={pick}
      />
    );
  }
  return (
    <Sheet
      open
      tall
      title="Choose a member"
      onClose={onClose}
      header={<SearchField label="Name or phone" value={search} onChangeText={setSearch} />}
      footer={
        <View className="flex-row gap-2">
          <Button
            className="flex-1"
            variant="outline"
            label="No member"
            onPress={() => pick(null)}
          />
          {canRegister && (
            <Button
              className="flex-1"
              label="New member"
              disabled={offline}
              onPress={() => setRegistering(true)}
            />
          )}
        </View>
      }
    >
      <View>
        {failed && (
          <Notice
            tone="accent"
            message="The server is out of reach, so only recent members are listed."
          />
        )}
        {members.map((member) => (
          <ListRow
            key={member.id}
            title={member.name}
            subtitle={[member.phone, describeTier(byId(tiers, member.tierId))]
              .filter(Boolean)
              .join(' · ')}
            disabled={member.status === 'suspended'}
            trailing={
              member.status === 'suspended' ? (
                <Badge tone="destructive" label="Suspended" />
              ) : undefined
            }
            onPress={() => pick(member)}
          />
        ))}
        {members.length === 0 &&
          (searching ? (
            <Loading />
          ) : (
            <EmptyState
              icon={Users}
              title="No member found"
              message="Try part of the name, or the last digits of the phone."
            />
          ))}
      </View>
    </Sheet>
  );
};

export const MemberPickerSheet = (props: MemberPickerSheetProps): ReactElement | null =>
  props.open ? <MemberPicker {...props} /> : null;
