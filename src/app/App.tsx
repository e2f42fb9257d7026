import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { Services } from '@/platform/services';
import { createStores, type Stores } from '@/stores/create-stores';
import { AppContent } from './AppContent';
import { AppProviders } from './AppProviders';
import { StartupErrorScreen } from './StartupErrorScreen';

type Startup = { status: 'loading' } | { status: 'ready'; stores: Stores } | { status: 'failed'; error: unknown };

const storesByServices = new WeakMap<Services, Promise<Stores>>();

/** Android remounts the app when it recreates the activity. A second set of stores would share the connection unlocked. */
function getStores(services: Services): Promise<Stores> {
  const stores = storesByServices.get(services) ?? createStores(services);
  storesByServices.set(services, stores);
  stores.catch(() => storesByServices.delete(services));
  return stores;
}

export function App({ services }: { services: Services }): ReactElement {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });

  useEffect(() => {
    if (startup.status !== 'loading') {
      services.hideLaunchScreen();
      return;
    }
    getStores(services).then(
      (stores) => setStartup({ status: 'ready', stores }),
      (error: unknown) => setStartup({ status: 'failed', error }),
    );
  }, [services, startup.status]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {startup.status === 'ready' && (
          <AppProviders stores={startup.stores}>
            <AppContent />
          </AppProviders>
        )}
        {startup.status === 'failed' && (
          <StartupErrorScreen
            error={startup.error}
            language={services.deviceLocale.getLanguage()}
            onRetry={() => setStartup({ status: 'loading' })}
          />
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
