import FileDiff from 'lucide-react-native/icons/file-diff';
import FileMinus from 'lucide-react-native/icons/file-minus';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FileSymlink from 'lucide-react-native/icons/file-symlink';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import type { GitChange, GitOperation } from '../../services/git/types';
import { getBaseName, splitPath } from '../../utils/remotePath';
import { IconButton, Row, useDialogs } from '../ui';

interface Props {
  change: GitChange;
  onOpen(change: GitChange): void;
  onRun(operation: GitOperation): void;
}

const APPEARANCES = {
  added: { icon: FilePlus, tone: 'success' },
  modified: { icon: FileDiff, tone: 'warning' },
  deleted: { icon: FileMinus, tone: 'danger' },
  renamed: { icon: FileSymlink, tone: 'accent' },
  untracked: { icon: FilePlus, tone: 'neutral' },
  conflicted: { icon: TriangleAlert, tone: 'danger' },
} as const;

export function ChangeRow({ change, onOpen, onRun }: Props) {
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();
  const { area, kind, path, originalPath } = change;
  const directory = splitPath(path).slice(0, -1).join('/');
  const kindLabel = t(`git.kinds.${kind}`, { originalPath });
  const type = area === 'staged' ? 'unstage' : 'stage';

  async function toggleStaging() {
    const isConfirmed =
      area !== 'conflicted' ||
      (await confirmAction({
        title: t('git.resolveTitle', { path }),
        message: t('git.resolveMessage'),
        confirmLabel: t('git.resolve'),
      }));
    if (isConfirmed) {
      onRun({ type, target: change });
    }
  }

  return (
    <Row
      {...APPEARANCES[kind]}
      label={getBaseName(path)}
      aria-label={path}
      description={directory ? `${kindLabel} · ${directory}` : kindLabel}
      onPress={() => onOpen(change)}
      actions={
        <IconButton
          icon={type === 'stage' ? Plus : Minus}
          color="accent"
          label={t(`git.${type}`, { path })}
          onPress={toggleStaging}
        />
      }
    />
  );
}
