import { formatDuration } from '@billiard-club/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { useCounter } from '@/hooks/use-counter';
import { useMoney } from '@/hooks/use-money';
import { act } from '@/screens/floor/act';
import type { SessionSheetProps } from '@/screens/floor/transfer-sheet';

export const PackageSheet = ({ session, onClose }: SessionSheetProps): ReactElement => {
  const money = useMoney();
  const packages = useCounter((view) => view?.packages) ?? [];
  const choose = async (packageId: string | null): Promise<void> => {
    if (packageId === session.packageId || (await act('package', { packageId }, session.id)))
      onClose();
  };
  return (
    <Sheet open title="Package" subtitle="It applies to the whole session" onClose={onClose}>
      <View>
        <ListRow title="No package" subtitle="Charged by the hour" onPress={() => choose(null)} />
        {packages.map(({ id, name, minutes, frames, price }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={[frames && `${frames} frames`, formatDuration(minutes * 60)]
              .filter(Boolean)
              .join(' in ')}
            value={money(price)}
            onPress={() => choose(id)}
          />
        ))}
      </View>
    </Sheet>
  );
};
