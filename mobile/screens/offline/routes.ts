import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { lazyComponent } from '@/components/ui/lazy';
import type { Area } from '@/navigation/area';
import { CounterRunner } from '@/screens/offline/counter-runner';
import { QueueBanner } from '@/screens/offline/queue-banner';
import { warnOfUnsent } from '@/screens/offline/warn-of-unsent';

export type OfflineParams = { NeedsAttention: undefined };

const NeedsAttentionScreen = lazyComponent(
  async () => (await import('./needs-attention-screen')).NeedsAttentionScreen,
);

export const offlineArea: Area = {
  screens: [
    {
      name: 'NeedsAttention',
      path: 'needs-attention',
      component: NeedsAttentionScreen,
      preload: true,
    },
  ],
  settings: [
    { group: 'This device', title: 'Needs attention', icon: CircleAlert, screen: 'NeedsAttention' },
  ],
  overlay: CounterRunner,
  banner: QueueBanner,
  beforeSignOut: warnOfUnsent,
};
