import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useHasSidebar } from '../hooks/useHasSidebar';
import { useTheme } from '../theme';
import { RootStack } from './RootStack';
import type { EntryRouteParams } from './routeParams';
import { Sidebar } from './Sidebar';
import { TerminalLayer } from './TerminalLayer';

const INITIAL_ROUTE: { name: string; params?: object } = {
  name: 'Home',
  params: { tab: 'hosts' },
};

export function RootNavigator() {
  const { colors, scheme } = useTheme();
  const hasSidebar = useHasSidebar();
  const insets = useSafeAreaInsets();
  const [topRoute, setTopRoute] = useState(INITIAL_ROUTE);
  const homeParams =
    topRoute.name === 'Home'
      ? (topRoute.params as EntryRouteParams['Home'])
      : undefined;
  const contentInsets = useMemo(
    () => (hasSidebar ? { ...insets, left: 0 } : insets),
    [hasSidebar, insets],
  );
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [scheme, colors.page],
  );

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      initialState={{ routes: [INITIAL_ROUTE] }}
      onStateChange={state =>
        setTopRoute(state?.routes.at(-1) ?? INITIAL_ROUTE)
      }
    >
      <View style={[styles.row, { backgroundColor: colors.page }]}>
        {hasSidebar && <Sidebar selection={homeParams} />}
        <SafeAreaInsetsContext value={contentInsets}>
          <View style={[styles.content, hasSidebar && styles.besideSidebar]}>
            <RootStack />
            <TerminalLayer isVisible={topRoute.name === 'Terminal'} />
          </View>
        </SafeAreaInsetsContext>
      </View>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  content: { flex: 1, overflow: 'hidden' },
  // A narrowed window is laid out before the sidebar is removed, which would resize terminals to a few columns.
  besideSidebar: { minWidth: 300 },
});
