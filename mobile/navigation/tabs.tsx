import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Users from 'lucide-react-native/icons/users';
import { use, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type LucideIcon } from '@/components/ui/icon';
import { useMe } from '@/hooks/use-me';
import { usePalette } from '@/hooks/use-palette';
import { allows } from '@/lib/access';
import { AreasContext } from '@/navigation/area';
import type { TabName } from '@/navigation/params';

const TAB_BAR_HEIGHT_PX = 60;

const TAB_ICONS: Record<TabName, LucideIcon> = {
  Floor: LayoutGrid,
  Retail: ShoppingBasket,
  Members: Users,
  Reports: ChartColumn,
  Settings,
};

export const TAB_NAMES = Object.keys(TAB_ICONS) as TabName[];

const Tab = createBottomTabNavigator<Record<TabName, undefined>>();

/** In a browser, a tab that is merely covered could still be reached by keyboard. */
const HiddenUnlessFocused = ({ children }: { children: ReactNode }): ReactElement => {
  const hidden = !useIsFocused() && Platform.OS === 'web';
  return <View style={{ flex: 1, display: hidden ? 'none' : 'flex' }}>{children}</View>;
};

export const Tabs = (): ReactElement => {
  const me = useMe();
  const areas = use(AreasContext);
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const tabs = TAB_NAMES.flatMap((name) =>
    areas.flatMap(({ tab }) => (tab?.name === name && allows(me, tab.permission) ? [tab] : [])),
  );

  return (
    <Tab.Navigator
      backBehavior="history"
      screenLayout={({ children }) => <HiddenUnlessFocused>{children}</HiddenUnlessFocused>}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarInactiveTintColor: palette['muted-foreground'],
        tabBarStyle: { height: TAB_BAR_HEIGHT_PX + bottom },
        tabBarLabelStyle: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
        tabBarIconStyle: { width: 52, height: 30 },
        tabBarIcon: ({ color, focused }) => (
          <View
            className={`rounded-full px-3.5 py-1 ${focused ? 'bg-primary-soft' : 'bg-transparent'}`}
          >
            <Icon as={TAB_ICONS[route.name]} size={22} color={color} />
          </View>
        ),
      })}
    >
      {tabs.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
};
