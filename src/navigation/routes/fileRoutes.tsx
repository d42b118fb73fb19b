import { useIsFocused } from '@react-navigation/native';
import { CompareScreen } from '../../screens/CompareScreen';
import { EditorScreen } from '../../screens/EditorScreen';
import { FilesScreen } from '../../screens/FilesScreen';
import { SnippetEditorScreen } from '../../screens/SnippetEditorScreen';
import { SnippetsScreen } from '../../screens/SnippetsScreen';
import type { RouteProps } from '../routeParams';
import { useAppNavigation } from '../useAppNavigation';
import { useDiscardGuard } from '../useDiscardGuard';

type InnerParams = {
  Compare: { tabId: string };
  Snippets: undefined;
  SnippetEditor: { snippetId?: string };
};

function FilesRoute({ route }: RouteProps<'Files'>) {
  const { hostId, path } = route.params;
  const { openRoute, goBack } = useAppNavigation();
  return (
    <FilesScreen
      key={`${hostId}:${path}`}
      hostId={hostId}
      initialPath={path}
      isFocused={useIsFocused()}
      onBack={goBack}
      onOpenFile={filePath =>
        openRoute('Editor', { file: { hostId, path: filePath } })
      }
    />
  );
}

function EditorRoute({ navigation, route }: RouteProps<'Editor', InnerParams>) {
  return (
    <EditorScreen
      location={route.params.file}
      isFocused={useIsFocused()}
      onBack={navigation.goBack}
      onCompare={tabId => navigation.navigate('Compare', { tabId })}
      onAddSnippet={() => navigation.navigate('SnippetEditor', {})}
      onManageSnippets={() => navigation.navigate('Snippets')}
    />
  );
}

function CompareRoute({
  navigation,
  route,
}: RouteProps<'Compare', InnerParams>) {
  return (
    <CompareScreen
      tabId={route.params.tabId}
      isFocused={useIsFocused()}
      onBack={navigation.goBack}
    />
  );
}

function SnippetsRoute({ navigation }: RouteProps<'Snippets', InnerParams>) {
  return (
    <SnippetsScreen
      onBack={navigation.goBack}
      onEditSnippet={snippetId =>
        navigation.navigate('SnippetEditor', { snippetId })
      }
    />
  );
}

function SnippetEditorRoute({
  route,
}: RouteProps<'SnippetEditor', InnerParams>) {
  return (
    <SnippetEditorScreen
      {...useDiscardGuard()}
      snippetId={route.params.snippetId}
    />
  );
}

export const fileRoutes = {
  Files: FilesRoute,
  Editor: EditorRoute,
  Compare: CompareRoute,
  Snippets: SnippetsRoute,
  SnippetEditor: SnippetEditorRoute,
};
