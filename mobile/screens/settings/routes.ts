import type { Area } from '@/navigation/area';
import { SettingsScreen } from '@/screens/settings/settings-screen';

export const settingsArea: Area = {
  screens: [],
  tab: { name: 'Settings', component: SettingsScreen },
};
