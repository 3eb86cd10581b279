import NetInfo from '@react-native-community/netinfo';
import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { Adapters } from '@/adapters/types';
import { createQueryClient } from '@/api/queryClient';
import { CrashBoundary } from '@/components/feedback/CrashBoundary';
import { createThemedStyles } from '@/theme';
import { AppScopeContext, createAppScope } from './appScope';

interface RootProvidersProps {
  apiUrl: string;
  adapters: Adapters;
  children: ReactNode;
}

// AppNavigation hides the splash screen once the stored session has selected the first screen.
void SplashScreen.preventAutoHideAsync();

export function RootProviders({ apiUrl, adapters, children }: RootProvidersProps) {
  const styles = useStyles();
  const [appScope] = useState(() => createAppScope(apiUrl, adapters));
  const [signedOutQueryClient] = useState(createQueryClient);

  useEffect(() => {
    // "Online" means that the Liftline server answers. By default NetInfo probes a Google address.
    NetInfo.configure({
      reachabilityUrl: `${appScope.apiUrl}/health`,
      reachabilityTest: (response) => Promise.resolve(response.status === 204),
      useNativeReachability: false,
    });
    void appScope.sessionStore.getState().restoreSession();
  }, [appScope]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <CrashBoundary crashReporter={adapters.crashReporter}>
            <AppScopeContext value={appScope}>
              <QueryClientProvider client={signedOutQueryClient}>{children}</QueryClientProvider>
            </AppScopeContext>
          </CrashBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.page },
}));
