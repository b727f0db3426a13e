import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { CrashBoundary } from '@/components/CrashBoundary/CrashBoundary';
import { Toasts } from '@/components/Toasts/Toasts';
import { useHeldLinks } from '@/navigation/heldLink';
import { RootNavigator } from '@/navigation/RootNavigator';
import { AppearanceProvider } from '@/providers/AppearanceProvider';
import { OutsideContext } from '@/providers/outside';
import { SessionProvider } from '@/providers/SessionProvider';
import type { Outside } from '@/store/outside';
import { createStore } from '@/store/store';

export function App(outside: Outside) {
  const [store] = useState(() => createStore(outside));
  // Outside the boundary, so that a crash does not follow its own link again.
  useHeldLinks();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <OutsideContext value={outside}>
          <StoreProvider store={store}>
            <SessionProvider>
              <AppearanceProvider>
                <CrashBoundary>
                  <RootNavigator />
                </CrashBoundary>
                <Toasts />
              </AppearanceProvider>
            </SessionProvider>
          </StoreProvider>
        </OutsideContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
