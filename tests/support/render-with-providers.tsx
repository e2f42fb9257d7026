import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppProviders } from '@/app/AppProviders';
import { createTestStores, type TestOptions } from './test-services';

/** Resolves to the stores and their stand-ins. Query the rendered tree with Testing Library's `screen`. */
export async function renderWithProviders(element: ReactElement, options?: TestOptions) {
  const stores = await createTestStores(options);

  function Providers({ children }: PropsWithChildren) {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <AppProviders stores={stores}>{children}</AppProviders>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  }

  render(element, { wrapper: Providers });
  return stores;
}
