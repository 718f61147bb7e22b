import type { Area } from '@/navigation/area';
import { FloorScreen } from '@/screens/floor/floor-screen';
import { SessionScreen } from '@/screens/floor/session-screen';
import { StartSessionScreen } from '@/screens/floor/start-session-screen';

export type FloorParams = { StartSession: { tableId: string }; Session: { sessionId: string } };

export const floorArea: Area = {
  tab: { name: 'Floor', component: FloorScreen },
  screens: [
    {
      name: 'StartSession',
      path: 'floor/:tableId/start',
      component: StartSessionScreen,
      permission: 'sessions.run',
    },
    { name: 'Session', path: 'sessions/:sessionId', component: SessionScreen },
  ],
};
