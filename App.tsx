import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ServicesContext } from './src/components/common';
import { ChosenTheme } from './src/components/root/ChosenTheme';
import { ErrorBoundary } from './src/components/root/ErrorBoundary';
import { LibraryGate } from './src/components/root/LibraryGate';
import { Navigation } from './src/navigation/Navigation';
import type { Services } from './src/services';
import { createAppStore } from './src/store';

export function App({ services }: { services: Services }) {
  const [store] = useState(() => createAppStore(services));
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <Provider store={store}>
          <ChosenTheme>
            <SafeAreaProvider>
              <LibraryGate>
                <ErrorBoundary>
                  {isRestart => <Navigation startAtGallery={isRestart} />}
                </ErrorBoundary>
              </LibraryGate>
            </SafeAreaProvider>
          </ChosenTheme>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
