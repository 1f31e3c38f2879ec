// Builds the stores from the services, and mounts the providers around the navigator.
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { StoresContext } from '@/hooks/useStores';
import { i18n } from '@/i18n';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services';
import { becomeSoleWriter } from '@/services/device/soleWriter';
import { createStores, type Stores } from '@/store';

export function createApp(services: Services) {
  return function App() {
    const [stores, setStores] = useState<Stores | null>(null);
    useEffect(
      () =>
        void becomeSoleWriter(() => {})
          .then(() => createStores(services))
          .then(setStores),
      [],
    );
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <I18nextProvider i18n={i18n}>
            <StoresContext value={stores}>{stores && <RootNavigator />}</StoresContext>
          </I18nextProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
