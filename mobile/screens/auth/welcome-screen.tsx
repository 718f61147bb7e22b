import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { TablePicture } from '@/screens/auth/table-picture';

export const WelcomeScreen = (): ReactElement => {
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <ScrollView role="main" className="bg-background" contentContainerClassName="grow">
      <View
        className="w-full max-w-md grow justify-center gap-10 self-center px-6"
        style={{ paddingTop: top + 24, paddingBottom: bottom + 24 }}
      >
        <View className="grow items-center justify-center gap-3 md:grow-0">
          <View className="mb-6 w-full" style={{ aspectRatio: 340 / 190 }}>
            <TablePicture />
          </View>
          <Text
            role="heading"
            aria-level={1}
            variant="display"
            className="text-center text-primary"
          >
            Billiard Club
          </Text>
          <Text className="max-w-xs text-center text-lg text-muted-foreground">
            Every table timed, every bill right, and no paper register.
          </Text>
        </View>
        <View className="gap-3">
          <Button size="lg" label="Sign in" onPress={() => navigation.navigate('SignIn')} />
          <Button
            size="lg"
            variant="outline"
            label="Create an account"
            onPress={() => navigation.navigate('SignUp')}
          />
        </View>
      </View>
    </ScrollView>
  );
};
