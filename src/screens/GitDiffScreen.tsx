import FileDiff from 'lucide-react-native/icons/file-diff';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useTranslation } from 'react-i18next';
import { DiffView } from '../components/diff/DiffView';
import { PendingState } from '../components/tools/PendingState';
import { ToolScreen } from '../components/tools/ToolScreen';
import { Banner, EmptyState, IconButton } from '../components/ui';
import { useServerQuery } from '../hooks/useServerQuery';
import { fetchGitDiff } from '../services/git/gitQueries';
import type { GitChange } from '../services/git/types';
import { getBaseName, joinPath } from '../utils/remotePath';

interface Props {
  hostId: string;
  rootDirectory: string;
  change: GitChange;
  isFocused: boolean;
  onBack(): void;
  onOpenFile(path: string, line: number | undefined): void;
}

export function GitDiffScreen({
  hostId,
  rootDirectory,
  change,
  isFocused,
  onBack,
  onOpenFile,
}: Props) {
  const { t } = useTranslation();
  const query = useServerQuery({
    hostId,
    key: ['gitDiff', rootDirectory, change],
    fetchData: (lease, signal) =>
      fetchGitDiff(lease, rootDirectory, change, signal),
    isFocused,
  });
  const diff = query.data;

  function openFile() {
    const firstChange = diff?.lines.find(
      ({ kind }) => kind === 'added' || kind === 'removed',
    );
    onOpenFile(joinPath(rootDirectory, change.path), firstChange?.lineNumber);
  }

  return (
    <ToolScreen
      hostId={hostId}
      title={getBaseName(change.path)}
      subtitle={t(`git.kinds.${change.kind}`, {
        originalPath: change.originalPath,
      })}
      onBack={onBack}
      actions={
        change.kind !== 'deleted' && (
          <IconButton
            icon={SquarePen}
            iconSize={20}
            label={t('git.diff.openInEditor')}
            onPress={openFile}
          />
        )
      }
      banner={
        diff?.isTruncated && (
          <Banner tone="warning" message={t('git.diff.truncated')} />
        )
      }
    >
      {!diff && (
        <PendingState
          hostId={hostId}
          errorTitle={t('git.diff.failed')}
          query={query}
        />
      )}
      {diff?.lines.length === 0 && (
        <EmptyState
          icon={FileDiff}
          tone="neutral"
          title={t('git.diff.emptyTitle')}
          message={t('git.diff.emptyMessage')}
        />
      )}
      {diff && diff.lines.length > 0 && <DiffView lines={diff.lines} />}
    </ToolScreen>
  );
}
