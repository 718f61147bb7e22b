import { toCents } from '@billiard-club/core';
import { useNavigation, useFocusEffect } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useCallback, useState, type ReactElement } from 'react';

import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { AddButton } from '@/components/ui/add-button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { SearchField } from '@/components/ui/search-field';
import { refreshPeople, useMemberList } from '@/hooks/people-records';
import { useCan } from '@/hooks/use-me';
import { useMoney } from '@/hooks/use-money';

export const MembersScreen = (): ReactElement => {
  const navigation = useNavigation();
  const money = useMoney();
  const canEdit = useCan('members.edit');
  const [search, setSearch] = useState('');
  const query = useMemberList(search.trim());
  // Balances move at the till while this tab is out of sight.
  useFocusEffect(useCallback(() => void refreshPeople(), []));
  return (
    <Screen
      title="Members"
      scroll={false}
      toolbar={
        <SearchField label="Search by name or phone" value={search} onChangeText={setSearch} />
      }
      floating={
        canEdit && (
          <AddButton label="Add member" onPress={() => navigation.navigate('MemberForm')} />
        )
      }
    >
      <PagedList
        query={query}
        empty={
          <EmptyState
            icon={Users}
            title={search ? 'No member matches' : 'No members yet'}
            message={
              search
                ? 'Try part of the name or number.'
                : 'Add regulars to give them a tier and an account.'
            }
          />
        }
        renderRow={({ id, name, phone, status, balance }) => (
          <ListRow
            title={name}
            subtitle={status === 'suspended' ? `Suspended · ${phone}` : phone}
            value={toCents(balance) === 0n ? undefined : money(balance)}
            onPress={() => navigation.navigate('Member', { id })}
          />
        )}
      />
    </Screen>
  );
};
