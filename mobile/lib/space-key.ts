import { Platform } from 'react-native';

/** Props that let Space work a chip or switch. The web build binds that key only for buttons. */
export const pressOnSpace = (onPress: () => void): object =>
  Platform.OS === 'web'
    ? {
        onKeyDown: (event: KeyboardEvent) => {
          if (event.key !== ' ') return;
          event.preventDefault();
          onPress();
        },
      }
    : {};
