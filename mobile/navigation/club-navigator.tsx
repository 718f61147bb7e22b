import { useEffect, useMemo, type ReactElement } from 'react';

import { preloadSheet } from '@/components/ui/sheet';
import { useMe } from '@/hooks/use-me';
import { allows } from '@/lib/access';
import { AppStack } from '@/navigation/app-stack';
import { AreasContext } from '@/navigation/area';
import { AREAS } from '@/navigation/areas';

/** Long enough for the Floor's own requests to go first. */
const PRELOAD_AFTER_MS = 300;

const preloadCounter = (): void => {
  preloadSheet();
  for (const entry of AREAS.flatMap(({ screens, tab }) => [tab, ...screens])) {
    if (entry?.preload) (entry.component as { preload?: () => void }).preload?.();
  }
};

export const ClubNavigator = (): ReactElement => {
  const me = useMe();
  const screens = useMemo(
    () => AREAS.flatMap((area) => area.screens).filter(({ permission }) => allows(me, permission)),
    [me],
  );

  useEffect(() => {
    const timer = setTimeout(preloadCounter, PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <AreasContext value={AREAS}>
      <AppStack withTabs screens={screens}>
        {AREAS.map(({ overlay: Overlay }, index) => Overlay && <Overlay key={index} />)}
      </AppStack>
    </AreasContext>
  );
};
