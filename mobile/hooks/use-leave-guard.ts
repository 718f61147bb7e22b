import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, type RefObject } from 'react';
import { Platform } from 'react-native';

import { confirm } from '@/components/ui/confirm';

export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    title: 'Discard your changes?',
    message: 'What you typed has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });

/** While `unsaved`, asks before the screen is left, unless `mayLeave` is set at that moment. */
export const useLeaveGuard = (unsaved: boolean, mayLeave?: RefObject<boolean>): void => {
  // Absent in an overlay, which belongs to no screen.
  const navigation = use(NavigationContext);

  useEffect(() => {
    if (!unsaved || !navigation) return;
    // The iOS back swipe cannot be stopped once it has begun.
    navigation.setOptions({ gestureEnabled: false });
    const stopListening = navigation.addListener('beforeRemove', (event) => {
      if (mayLeave?.current) return;
      event.preventDefault();
      void confirmDiscard().then((agreed) => agreed && navigation.dispatch(event.data.action));
    });
    return () => {
      stopListening();
      navigation.setOptions({ gestureEnabled: true });
    };
  }, [unsaved, navigation, mayLeave]);

  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return;
    const askBeforeReload = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', askBeforeReload);
    return () => window.removeEventListener('beforeunload', askBeforeReload);
  }, [unsaved]);
};
