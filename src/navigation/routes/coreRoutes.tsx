import { BrowserScreen } from '../../screens/BrowserScreen';
import { GroupsScreen } from '../../screens/GroupsScreen';
import { HostEditorScreen } from '../../screens/HostEditorScreen';
import { PaywallScreen } from '../../screens/PaywallScreen';
import type { RouteProps } from '../routeParams';
import { useDiscardGuard } from '../useDiscardGuard';
import { HomeRoute } from './HomeRoute';

function HostEditorRoute({ navigation, route }: RouteProps<'HostEditor'>) {
  const guardProps = useDiscardGuard();
  return (
    <HostEditorScreen
      {...guardProps}
      hostId={route.params.hostId}
      groupId={route.params.groupId}
      onImportKey={() => navigation.navigate('KeyImport')}
      onHostLimitReached={() => navigation.navigate('Paywall')}
    />
  );
}

function GroupsRoute({ navigation }: RouteProps<'Groups'>) {
  return <GroupsScreen onBack={navigation.goBack} />;
}

function PaywallRoute({ navigation }: RouteProps<'Paywall'>) {
  return (
    <PaywallScreen
      onBack={navigation.goBack}
      onSubscribed={navigation.goBack}
    />
  );
}

function BrowserRoute({ navigation, route }: RouteProps<'Browser'>) {
  return (
    <BrowserScreen
      key={route.params.url}
      {...route.params}
      onBack={navigation.goBack}
    />
  );
}

/** Holds the terminal's position on the stack. `TerminalLayer` draws it, so that popping this route unmounts no WebView. */
function TerminalRoute() {
  return null;
}

export const coreRoutes = {
  Home: HomeRoute,
  HostEditor: HostEditorRoute,
  Groups: GroupsRoute,
  Paywall: PaywallRoute,
  Browser: BrowserRoute,
  Terminal: TerminalRoute,
};
