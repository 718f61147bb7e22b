import { useQuery } from '@tanstack/react-query';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';

import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/ui/empty-state';
import { SignOutButton } from '@/screens/auth/sign-out-button';
import { refreshMe } from '@/stores/sign-in-store';

/** Signed in with no branch to show: the account has not loaded yet, or has been given none. */
export const WaitingScreen = (): ReactElement => {
  const query = useQuery({
    queryKey: ['waiting-for-branch'],
    queryFn: () => refreshMe().then(() => true),
    gcTime: 0,
  });

  return (
    <Screen title="Billiard Club" actions={<SignOutButton />}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon={MapPinOff}
            title="You have no branch yet"
            message="Ask the club's owner to give you a branch in Staff & Roles."
            action={{ label: 'Check again', onPress: () => query.refetch() }}
          />
        )}
      </QueryState>
    </Screen>
  );
};
