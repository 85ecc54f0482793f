import './src/i18n';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import type { Adapters } from './src/adapters';
import { ConfirmationHost } from './src/components/ConfirmationHost';
import { LockProvider } from './src/components/LockProvider';
import { OverlayHost } from './src/components/OverlayHost';
import { ServicesProvider } from './src/components/ServicesProvider';
import { SettingsProvider } from './src/components/SettingsProvider';
import { createQueryClient } from './src/hooks/queries/queryClient';
import { RootNavigator } from './src/navigation/RootNavigator';
import { CrashScreen } from './src/screens/CrashScreen';
import { ThemeProvider } from './src/theme';

export function App({ adapters }: { adapters: Adapters }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <ErrorBoundary FallbackComponent={CrashScreen}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <GestureHandlerRootView>
              <ServicesProvider adapters={adapters}>
                <SettingsProvider>
                  <LockProvider>
                    <RootNavigator />
                    <ConfirmationHost />
                    <OverlayHost />
                  </LockProvider>
                </SettingsProvider>
              </ServicesProvider>
            </GestureHandlerRootView>
          </SafeAreaProvider>
        </ThemeProvider>
      </QueryClientProvider>
    </ErrorBoundary>
  );
}
