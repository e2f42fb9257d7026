import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { LocaleProvider } from '@/shared/i18n/LocaleProvider';
import { ThemeProvider } from '@/shared/theme/ThemeProvider';
import { useTheme } from '@/shared/theme/use-theme';
import { OverlayHost } from '@/shared/ui/OverlayHost';
import type { Stores } from '@/stores/create-stores';
import { StoresContext } from '@/stores/stores-context';
import { ErrorBoundary } from './ErrorBoundary';

/** Nothing waits for a connection: database reads need none, and requests report its absence themselves. */
function createQueryClient(): QueryClient {
  const options = { networkMode: 'always' } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

/** Requires `GestureHandlerRootView` and `SafeAreaProvider` ancestors. */
export function AppProviders({ stores, children }: PropsWithChildren<{ stores: Stores }>): ReactElement {
  const [queryClient] = useState(createQueryClient);

  function closeSheets(): void {
    stores.sheetStore.setState({ sheet: null, paywall: null });
  }

  return (
    <StoresContext value={stores}>
      <QueryClientProvider client={queryClient}>
        <LocaleProvider>
          <ThemeProvider>
            <ErrorBoundary onReset={closeSheets}>
              <ThemedNavigationContainer>
                <OverlayHost>{children}</OverlayHost>
              </ThemedNavigationContainer>
            </ErrorBoundary>
          </ThemeProvider>
        </LocaleProvider>
      </QueryClientProvider>
    </StoresContext>
  );
}

function ThemedNavigationContainer({ children }: PropsWithChildren): ReactElement {
  const { colors, isDark } = useTheme();
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background: colors.background } }),
    [colors, isDark],
  );

  return (
    <NavigationContainer theme={theme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </NavigationContainer>
  );
}
