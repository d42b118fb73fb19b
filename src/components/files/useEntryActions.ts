import { useMutation } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import type { DirectoryEntry } from '../../platform/remote/fileSystem';
import { getBaseName, joinPath } from '../../utils/remotePath';
import { useCopyText, useDialogs } from '../ui';

function getDeleteMessageKey({ type, isLink }: DirectoryEntry) {
  if (isLink) {
    return 'files.deleteLinkMessage';
  }
  return type === 'directory'
    ? 'files.deleteDirectoryMessage'
    : 'files.deleteFileMessage';
}

/** The menu of an entry in `directoryPath`. */
export function useEntryActions(hostId: string, directoryPath: string) {
  const { t } = useTranslation();
  const { files } = useServices();
  const { chooseOption, confirmAction, promptText, showError } = useDialogs();
  const copyText = useCopyText();
  const deletion = useMutation({
    mutationFn: (path: string) => files.deleteEntry(hostId, path),
    onError: showError,
  });

  async function showEntryActions(entry: DirectoryEntry): Promise<void> {
    const { name } = entry;
    const path = joinPath(directoryPath, name);

    const promptForName = () =>
      promptText({
        title: t('common.rename'),
        label: t('common.name'),
        confirmLabel: t('common.rename'),
        initialValue: name,
        monospace: true,
        onSubmit: newName => files.renameEntry(hostId, path, newName),
      });

    async function confirmDeletion(): Promise<void> {
      const isConfirmed = await confirmAction({
        title: t('files.deleteTitle', { name }),
        message: t(getDeleteMessageKey(entry)),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) {
        deletion.mutate(path);
      }
    }

    const downloadOption = {
      label: t('files.download'),
      icon: Download,
      value: () => files.transfers.startDownload(hostId, path),
    };
    const runAction = await chooseOption<() => unknown>({
      title: name,
      options: [
        { label: t('common.rename'), icon: Pencil, value: promptForName },
        ...(entry.type === 'directory' ? [] : [downloadOption]),
        { label: t('files.copyPath'), icon: Copy, value: () => copyText(path) },
        {
          label: t('common.delete'),
          icon: Trash,
          isDestructive: true,
          value: confirmDeletion,
        },
      ],
    });
    runAction?.();
  }

  return {
    showEntryActions,
    deletingName: deletion.isPending ? getBaseName(deletion.variables) : null,
  };
}
