import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DatabaseEditorScreen } from '../../screens/DatabaseEditorScreen';
import { DatabasesScreen } from '../../screens/DatabasesScreen';
import { GitDiffScreen } from '../../screens/GitDiffScreen';
import { GitScreen } from '../../screens/GitScreen';
import { PanelScreen } from '../../screens/PanelScreen';
import { QueryScreen } from '../../screens/QueryScreen';
import { SearchScreen } from '../../screens/SearchScreen';
import { TunnelEditorScreen } from '../../screens/TunnelEditorScreen';
import { TunnelsScreen } from '../../screens/TunnelsScreen';
import type { DatabaseConnection } from '../../services/databases/databaseSchema';
import type { GitChange } from '../../services/git/types';
import { getTunnelUrl, type Tunnel } from '../../services/tunnels/tunnelSchema';
import type { RouteProps } from '../routeParams';
import { useAppNavigation } from '../useAppNavigation';
import { useDiscardGuard } from '../useDiscardGuard';
import { withProGate } from '../withProGate';

type InnerParams = {
  GitDiff: { hostId: string; rootDirectory: string; change: GitChange };
  TunnelEditor: { hostId: string; tunnel?: Tunnel };
  DatabaseEditor: { hostId: string; connection?: DatabaseConnection };
  Query: { connection: DatabaseConnection };
};

function useOpenFile(hostId: string) {
  const { openRoute } = useAppNavigation();
  return (path: string, line: number | undefined) =>
    openRoute('Editor', { file: { hostId, path, line } });
}

function SearchRoute({ navigation, route }: RouteProps<'Search'>) {
  const { hostId } = route.params;
  return (
    <SearchScreen
      key={hostId}
      hostId={hostId}
      onBack={navigation.goBack}
      onOpenFile={useOpenFile(hostId)}
    />
  );
}

function GitRoute({ navigation, route }: RouteProps<'Git', InnerParams>) {
  const { hostId, path } = route.params;
  return (
    <GitScreen
      key={`${hostId}:${path}`}
      hostId={hostId}
      initialPath={path}
      isFocused={useIsFocused()}
      onBack={navigation.goBack}
      onOpenChange={(rootDirectory, change) =>
        navigation.navigate('GitDiff', { hostId, rootDirectory, change })
      }
    />
  );
}

function GitDiffRoute({
  navigation,
  route,
}: RouteProps<'GitDiff', InnerParams>) {
  return (
    <GitDiffScreen
      {...route.params}
      isFocused={useIsFocused()}
      onBack={navigation.goBack}
      onOpenFile={useOpenFile(route.params.hostId)}
    />
  );
}

function PanelRoute({ navigation, route }: RouteProps<'Panel'>) {
  return (
    <PanelScreen
      hostId={route.params.hostId}
      isFocused={useIsFocused()}
      onBack={navigation.goBack}
    />
  );
}

function TunnelsRoute({
  navigation,
  route,
}: RouteProps<'Tunnels', InnerParams>) {
  const { hostId } = route.params;
  return (
    <TunnelsScreen
      hostId={hostId}
      onBack={navigation.goBack}
      onEdit={tunnel => navigation.navigate('TunnelEditor', { hostId, tunnel })}
      onOpenInBrowser={tunnel =>
        navigation.navigate('Browser', {
          url: getTunnelUrl(tunnel),
          tunnelId: tunnel.id,
        })
      }
    />
  );
}

function TunnelEditorRoute({ route }: RouteProps<'TunnelEditor', InnerParams>) {
  const guardProps = useDiscardGuard();
  return <TunnelEditorScreen {...guardProps} {...route.params} />;
}

function DatabasesRoute({
  navigation,
  route,
}: RouteProps<'Databases', InnerParams>) {
  const { hostId } = route.params;
  return (
    <DatabasesScreen
      hostId={hostId}
      onBack={navigation.goBack}
      onOpen={connection => navigation.navigate('Query', { connection })}
      onEdit={connection =>
        navigation.navigate('DatabaseEditor', { hostId, connection })
      }
    />
  );
}

function DatabaseEditorRoute({
  route,
}: RouteProps<'DatabaseEditor', InnerParams>) {
  const guardProps = useDiscardGuard();
  return <DatabaseEditorScreen {...guardProps} {...route.params} />;
}

function QueryRoute({ route }: RouteProps<'Query', InnerParams>) {
  const { t } = useTranslation();
  const guard = useDiscardGuard(t('databases.leaveTransaction'));
  return (
    <QueryScreen
      connection={route.params.connection}
      onBack={guard.onBack}
      onTransactionChange={guard.onDirtyChange}
    />
  );
}

export const toolRoutes = {
  Search: withProGate(SearchRoute),
  Git: withProGate(GitRoute),
  GitDiff: withProGate(GitDiffRoute),
  Panel: withProGate(PanelRoute),
  Tunnels: withProGate(TunnelsRoute),
  TunnelEditor: withProGate(TunnelEditorRoute),
  Databases: withProGate(DatabasesRoute),
  DatabaseEditor: withProGate(DatabaseEditorRoute),
  Query: withProGate(QueryRoute),
};
