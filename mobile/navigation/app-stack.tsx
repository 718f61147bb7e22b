import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { Platform, useColorScheme } from 'react-native';

import { PALETTES, type Palette } from '@/lib/theme';
import type { StackScreen } from '@/navigation/area';
import { navigationRef } from '@/navigation/navigation-ref';
import type { RootParams } from '@/navigation/params';
import { TAB_NAMES, Tabs } from '@/navigation/tabs';

const Stack = createNativeStackNavigator();

const themed = (base: Theme, palette: Palette): Theme => ({
  ...base,
  colors: {
    primary: palette['primary-text'],
    background: palette.background,
    card: palette.card,
    text: palette.foreground,
    border: palette.border,
    notification: palette.destructive,
  },
});

const LIGHT = themed(DefaultTheme, PALETTES.light);
const DARK = themed(DarkTheme, PALETTES.dark);
const DOCUMENT_TITLE = { formatter: () => 'Billiard Club' };

const TAB_PATHS = {
  screens: Object.fromEntries(TAB_NAMES.map((name) => [name, name.toLowerCase()])),
};

const linkingFor = (
  screens: readonly StackScreen[],
  withTabs: boolean,
): LinkingOptions<RootParams> => ({
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    path: 'app',
    // A reloaded or bookmarked page still has somewhere to go back to.
    initialRouteName: withTabs ? 'Tabs' : screens[0]?.name,
    screens: {
      ...(withTabs && { Tabs: TAB_PATHS }),
      ...Object.fromEntries(screens.map(({ name, path }) => [name, path])),
    },
  },
});

interface AppStackProps {
  /** Without tabs, the first of these is the home screen. */
  screens: readonly StackScreen[];
  withTabs?: boolean;
  /** Drawn over the screens, within reach of `useNavigation`. */
  children?: ReactNode;
}

export const AppStack = ({ screens, withTabs = false, children }: AppStackProps): ReactElement => {
  const linking = useMemo(() => linkingFor(screens, withTabs), [screens, withTabs]);
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={useColorScheme() === 'dark' ? DARK : LIGHT}
      documentTitle={DOCUMENT_TITLE}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {withTabs && <Stack.Screen name="Tabs" component={Tabs} />}
        {screens.map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
};
