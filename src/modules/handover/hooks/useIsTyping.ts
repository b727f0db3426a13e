import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function watchKeyboard(listener: () => void) {
  const watches = (['keyboardDidShow', 'keyboardDidHide'] as const).map(event =>
    Keyboard.addListener(event, listener),
  );
  return () => watches.forEach(watch => watch.remove());
}

export const useIsTyping = () =>
  useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
