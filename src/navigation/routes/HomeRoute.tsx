import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/useBackButton';
import { useHasSidebar } from '../../hooks/useHasSidebar';
import { HostsScreen } from '../../screens/HostsScreen';
import { SessionsScreen } from '../../screens/SessionsScreen';
import { SettingsScreen } from '../../screens/SettingsScreen';
import type { HomeTab, RouteProps } from '../routeParams';
import { TabBar } from '../TabBar';
import { useAppNavigation } from '../useAppNavigation';

export function HomeRoute({ route }: RouteProps<'Home'>) {
  const { tab, groupId } = route.params;
  const { openRoute, switchToRoute, openHostDestination, openSession } =
    useAppNavigation();
  const hasSidebar = useHasSidebar();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const selectTab = (selectedTab: HomeTab) =>
    switchToRoute('Home', { tab: selectedTab });

  useBackButton(() => selectTab('hosts'), isFocused && tab !== 'hosts');

  return (
    <View style={styles.container}>
      <SafeAreaInsetsContext
        value={hasSidebar ? insets : { ...insets, bottom: 0 }}
      >
        {tab === 'hosts' && (
          <HostsScreen
            groupId={groupId}
            onAddHost={() => openRoute('HostEditor', { groupId })}
            onManageGroups={() => openRoute('Groups')}
            onOpenSync={() => openRoute('Sync')}
            onOpen={openHostDestination}
          />
        )}
        {tab === 'sessions' && (
          <SessionsScreen
            onOpenSession={openSession}
            onShowHosts={() => selectTab('hosts')}
          />
        )}
        {tab === 'settings' && (
          <SettingsScreen
            onOpenSshKeys={() => openRoute('SshKeys')}
            onOpenApiKeys={() => openRoute('ApiKeys')}
            onOpenSubscription={() => openRoute('Paywall')}
            onOpenSync={() => openRoute('Sync')}
          />
        )}
      </SafeAreaInsetsContext>
      {!hasSidebar && <TabBar activeTab={tab} onSelect={selectTab} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
