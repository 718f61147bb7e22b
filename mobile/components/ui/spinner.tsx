import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { usePalette } from '@/hooks/use-palette';
import type { ColourName } from '@/lib/theme';

export const Spinner = ({ tone = 'primary-text' }: { tone?: ColourName }): ReactElement => (
  <ActivityIndicator aria-label="Loading" color={usePalette()[tone]} />
);

/** Fills the space that content is about to take. */
export const Loading = (): ReactElement => (
  <View className="grow items-center justify-center py-12">
    <Spinner />
  </View>
);
