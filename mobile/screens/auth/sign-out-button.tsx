import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { useSignOut } from '@/hooks/use-sign-out';

export const SignOutButton = (): ReactElement => (
  <IconButton icon={LogOut} label="Sign out" onPress={useSignOut()} />
);
