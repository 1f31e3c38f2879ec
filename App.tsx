// Builds the stores from the services, and mounts the providers around the navigator.
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { CrashScreen, NoticeHost, OtherTabScreen, UiProvider } from '@/components/ui';
import { StoresContext } from '@/hooks/useStores';
import { i18n } from '@/i18n';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services';
import { becomeSoleWriter } from '@/services/device/soleWriter';
import { createStores, type Stores } from '@/store';

interface Launch {
  stores?: Stores;
  error?: Error;
  isOpenElsewhere?: boolean;
}

interface AppRootProps extends Launch {
  onRetry(): void;
}

function Content({ stores, error, isOpenElsewhere, onRetry }: AppRootProps) {
  const hasContent = !!(stores || error || isOpenElsewhere);
  useEffect(() => {
    if (hasContent) hideSplash();
  }, [hasContent]);

  if (error) return <CrashScreen error={error} onRetry={onRetry} />;
  if (!stores) return isOpenElsewhere && <OtherTabScreen />;

  const { recordTouch } = stores.online;
  /** Observes every touch without becoming its responder. */
  function observeTouch(): boolean {
    recordTouch();
    return false;
  }
  return (
    <StoresContext value={stores}>
      <View style={styles.root} onStartShouldSetResponderCapture={observeTouch}>
        <RootNavigator />
      </View>
      <NoticeHost />
    </StoresContext>
  );
}

export function AppRoot(props: AppRootProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <UiProvider settings={props.stores?.settings}>
            <Content {...props} />
          </UiProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** The stores are built outside React: Android remounts the app with each new activity, and sync outlives those. */
export function createApp(services: Services) {
  const useLaunch = create<Launch>(() => ({}));
  const show = (launch: Launch) => useLaunch.setState(launch, true);
  const alone = becomeSoleWriter(() => show({ isOpenElsewhere: true }));
  const start = () =>
    alone
      .then(() => createStores(services))
      .then(
        (stores) => show({ stores }),
        (error: Error) => {
          services.diagnostics.logError('app.startFailed', error);
          show({ error });
        },
      );

  void preventAutoHideAsync();
  void start();

  return function App() {
    return <AppRoot {...useLaunch()} onRetry={start} />;
  };
}

const styles = StyleSheet.create({ root: { flex: 1 } });
