import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { AppearanceProvider } from './src/components/AppearanceProvider';
import { ConnectionPromptOverlay } from './src/components/connections/ConnectionPromptOverlay';
import { ErrorBoundary } from './src/components/errors/ErrorBoundary';
import { LockGate } from './src/components/lock/LockGate';
import { ServicesProvider } from './src/components/ServicesProvider';
import { OverlayProvider } from './src/components/ui';
import { useSetting } from './src/hooks/useSetting';
import { matchLanguage } from './src/i18n/languages';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Platform } from './src/platform/Platform';

// Connections have their own retry policy, and a server on the LAN needs no internet.
const QUERY_DEFAULTS = {
  queries: { retry: false, networkMode: 'always', refetchOnWindowFocus: false },
  // Mutation variables can be secrets, so they are not cached.
  mutations: { networkMode: 'always', gcTime: 0 },
} as const;

// Caches the services too. It outlives `App`, which remounts when Android recreates the Activity.
const queryClient = new QueryClient({ defaultOptions: QUERY_DEFAULTS });

function AppContent({ platform }: { platform: Platform }) {
  const theme = useSetting('theme');
  const accent = useSetting('accent');
  const language = useSetting('language');
  return (
    <AppearanceProvider theme={theme} accent={accent} language={language}>
      <ErrorBoundary crashReporter={platform.crashReporter}>
        <LockGate>
          <OverlayProvider>
            <RootNavigator />
            <ConnectionPromptOverlay />
          </OverlayProvider>
        </LockGate>
      </ErrorBoundary>
    </AppearanceProvider>
  );
}

export function App({ platform }: { platform: Platform }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            {/* The device's appearance applies until the stored settings have loaded. */}
            <AppearanceProvider
              theme="system"
              accent={null}
              language={matchLanguage(platform.device.locale)}
            >
              <ServicesProvider platform={platform}>
                <AppContent platform={platform} />
              </ServicesProvider>
            </AppearanceProvider>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
