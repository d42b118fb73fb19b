import { useIsFetching } from '@tanstack/react-query';
import FolderGit from 'lucide-react-native/icons/folder-git-2';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RepositoryView } from '../components/git/RepositoryView';
import {
  DirectoryField,
  useDirectoryPicker,
} from '../components/tools/DirectoryField';
import { PendingState } from '../components/tools/PendingState';
import { ToolScreen } from '../components/tools/ToolScreen';
import { EmptyState, IconButton } from '../components/ui';
import { useProjectDirectory } from '../hooks/useProjectDirectory';
import { useServerQuery } from '../hooks/useServerQuery';
import { fetchGitStatus } from '../services/git/gitQueries';
import type { GitChange } from '../services/git/types';
import { MAX_CONTENT_WIDTH, spacing } from '../theme';
import { hasErrorCode } from '../utils/errors';

interface Props {
  hostId: string;
  initialPath: string | undefined;
  isFocused: boolean;
  onBack(): void;
  onOpenChange(rootDirectory: string, change: GitChange): void;
}

const STATUS_QUERY_KEY = 'gitStatus';

/** A component of its own, so that the list is drawn again only when the status changes. */
function RefreshButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  const isFetching = useIsFetching({ queryKey: [STATUS_QUERY_KEY] }) > 0;
  return (
    <IconButton
      icon={RotateCw}
      iconSize={20}
      label={t('git.refresh')}
      disabled={isFetching}
      onPress={onPress}
    />
  );
}

export function GitScreen({
  hostId,
  initialPath,
  isFocused,
  onBack,
  onOpenChange,
}: Props) {
  const { t } = useTranslation();
  const directory = useProjectDirectory(hostId, initialPath);
  const pickDirectory = useDirectoryPicker(directory);
  const query = useServerQuery({
    hostId,
    key: [STATUS_QUERY_KEY, directory.path],
    fetchData: (lease, signal) => fetchGitStatus(lease, directory.path, signal),
    isFocused,
  });
  const { data: status, error, refetch } = query;

  function renderContent() {
    if (hasErrorCode(error, 'gitNotRepository')) {
      return (
        <EmptyState
          icon={FolderGit}
          title={t('git.notRepositoryTitle')}
          message={t('errors.gitNotRepository')}
          action={{ label: t('git.chooseDirectory'), onPress: pickDirectory }}
        />
      );
    }
    // After a connection error, the last status stays, with the commit message in it.
    if (
      !status ||
      hasErrorCode(error, 'gitFailed', 'projectDirectoryUnavailable')
    ) {
      return (
        <PendingState
          hostId={hostId}
          errorTitle={t('git.statusFailed')}
          query={query}
        />
      );
    }
    return (
      <RepositoryView
        key={status.rootDirectory}
        hostId={hostId}
        status={status}
        onRefresh={refetch}
        onOpenChange={change => onOpenChange(status.rootDirectory, change)}
      />
    );
  }

  return (
    <ToolScreen
      hostId={hostId}
      title={t('hosts.tools.git')}
      onBack={onBack}
      actions={<RefreshButton onPress={() => refetch()} />}
    >
      <View style={styles.column}>
        <View style={styles.directory}>
          <DirectoryField directory={directory} />
        </View>
        {renderContent()}
      </View>
    </ToolScreen>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
  },
  directory: { padding: spacing.lg, paddingBottom: spacing.sm },
});
