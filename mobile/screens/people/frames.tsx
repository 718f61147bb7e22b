import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import {
  usePeopleList,
  usePeopleRecord,
  type Kind,
  type PeopleRecords,
} from '@/hooks/people-records';

interface LoadedProps<Name extends Kind> {
  kind: Name;
  title: string;
  /** Left out for a new record. */
  id: string | undefined;
  children: (record: PeopleRecords[Name] | undefined) => ReactNode;
}

/** Mounts a screen only once its record is known. */
export const Loaded = <Name extends Kind>({
  kind,
  title,
  id,
  children,
}: LoadedProps<Name>): ReactNode => {
  const query = usePeopleRecord(kind, id);
  if (!id || query.data) return children(query.data);
  return (
    <Screen title={title}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
};

interface ListScreenProps<Name extends Kind> {
  kind: Name;
  title: string;
  addLabel: string;
  form: 'StaffForm' | 'RoleForm' | 'BranchForm';
  describe: (record: PeopleRecords[Name]) => string;
}

export const ListScreen = <Name extends Kind>({
  kind,
  title,
  addLabel,
  form,
  describe,
}: ListScreenProps<Name>): ReactElement => {
  const navigation = useNavigation();
  const query = usePeopleList(kind);
  return (
    <Screen
      title={title}
      footer={<Button label={addLabel} onPress={() => navigation.navigate(form)} />}
    >
      <QueryState query={query}>
        {(records) => (
          <View>
            {records.map((record) => (
              <ListRow
                key={record.id}
                title={record.name}
                subtitle={describe(record)}
                onPress={() => navigation.navigate(form, { id: record.id })}
              />
            ))}
          </View>
        )}
      </QueryState>
    </Screen>
  );
};
