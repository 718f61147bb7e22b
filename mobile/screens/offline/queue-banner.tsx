import { useNavigation, useRoute } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useProblems, useUnsentCount } from '@/hooks/use-queue';
import { countChanges } from '@/screens/offline/count-changes';
import { useIsOffline } from '@/stores/connection';

const describeConnection = (isOffline: boolean, unsent: number): string => {
  if (!isOffline) return `Sending ${countChanges(unsent)}`;
  return unsent > 0
    ? `Offline. ${countChanges(unsent)} saved on this device`
    : 'Offline. Tables and sales still work';
};

export const QueueBanner = (): ReactElement | null => {
  const navigation = useNavigation();
  const isOnList = useRoute().name === 'NeedsAttention';
  const isOffline = useIsOffline();
  const unsent = useUnsentCount();
  const refused = useProblems().length;
  const showsConnection = isOffline || unsent > 0;
  const showsRefused = refused > 0 && !isOnList;
  if (!showsConnection && !showsRefused) return null;

  return (
    <View className="gap-2 px-4 pb-2">
      {showsConnection && (
        <Notice
          tone="accent"
          icon={isOffline ? WifiOff : CloudUpload}
          message={describeConnection(isOffline, unsent)}
        />
      )}
      {showsRefused && (
        <Notice
          message={`${countChanges(refused)} ${refused === 1 ? 'needs' : 'need'} attention`}
          action={
            <Button
              variant="outline"
              label="Review"
              onPress={() => navigation.navigate('NeedsAttention')}
            />
          }
        />
      )}
    </View>
  );
};
