import { createContext, type ComponentType } from 'react';

import type { LucideIcon } from '@/components/ui/icon';
import type { Access } from '@/lib/access';
import type { AreaParams, RouteProps, TabName } from '@/navigation/params';

interface Guarded {
  /** Without it, the screen, tab or entry does not exist for this person. */
  permission?: Access;
}

interface Preloaded {
  /** Fetch a lazy component soon after start, so that it opens offline. For the counter's screens. */
  preload?: boolean;
}

export type StackScreen = {
  [Name in keyof AreaParams]: Guarded &
    Preloaded & {
      name: Name;
      /** Under `/app/`, such as `sessions/:sessionId`. Other params go in the query, as strings. */
      path: string;
      component: ComponentType<RouteProps<Name>>;
    };
}[keyof AreaParams];

export interface Tab extends Guarded, Preloaded {
  name: TabName;
  component: ComponentType;
}

export const SETTINGS_GROUPS = ['Counter', 'Club', 'People', 'This device', 'Account'] as const;

type NameWithoutParams = {
  [Name in keyof AreaParams]: undefined extends AreaParams[Name] ? Name : never;
}[keyof AreaParams];

export interface SettingsEntry extends Guarded {
  group: (typeof SETTINGS_GROUPS)[number];
  title: string;
  subtitle?: string;
  icon: LucideIcon;
  /** The entry is hidden from whoever may not open this screen. */
  screen: NameWithoutParams;
}

/** What one part of the app adds to the navigator, the Settings menu and every screen's frame. */
export interface Area {
  screens: StackScreen[];
  tab?: Tab;
  settings?: SettingsEntry[];
  /** Mounted once while signed in to a club, and afresh on a branch switch. */
  overlay?: ComponentType;
  /** Shown under every screen's header. */
  banner?: ComponentType;
  /** Shown in the header of tab screens, in place of the branch's name. */
  branchSwitcher?: ComponentType;
  /** Resolves to false to stay signed in. */
  beforeSignOut?: () => Promise<boolean>;
}

/** Empty until signed in to a club. A context, since areas import the components that read it. */
export const AreasContext = createContext<readonly Area[]>([]);
