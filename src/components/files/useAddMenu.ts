import FilePlus from 'lucide-react-native/icons/file-plus';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import type { Directory } from '../../hooks/useDirectory';
import { useServices } from '../../hooks/useServices';
import type { PickedFile } from '../../platform/Pickers';
import { parseEntryName } from '../../services/files/entryOperations';
import { AppError } from '../../utils/errors';
import { getBaseName } from '../../utils/remotePath';
import { useDialogs } from '../ui';

/** The menu that creates or uploads entries in `directory`. */
export function useAddMenu(hostId: string, { path = '/', entries }: Directory) {
  const { t } = useTranslation();
  const { files, platform } = useServices();
  const { chooseOption, confirmAction, promptText, showError } = useDialogs();

  const promptForEntry = (title: string, type: 'file' | 'directory') =>
    promptText({
      title,
      label: t('common.name'),
      confirmLabel: t('common.create'),
      monospace: true,
      onSubmit: name => files.createEntry(hostId, path, name, type),
    });

  /** Resolves to whether the upload was started. */
  async function offerUpload(file: PickedFile): Promise<boolean> {
    const remotePath = parseEntryName(path, file.name);
    const name = getBaseName(remotePath);
    const existingEntry = entries?.find(entry => entry.name === name);
    if (existingEntry?.type === 'directory') {
      throw new AppError('remoteNameTaken', 'name is a directory', { name });
    }
    const shouldUpload =
      !existingEntry ||
      (await confirmAction({
        title: t('files.replaceTitle', { name }),
        message: t('files.replaceMessage'),
        confirmLabel: t('files.replace'),
        cancelLabel: t('files.skip'),
        isDestructive: true,
      }));
    if (shouldUpload) {
      files.transfers.startUpload(hostId, file, remotePath, !!existingEntry);
    }
    return shouldUpload;
  }

  async function pickUploads(): Promise<void> {
    for (const file of await platform.pickers.pickFiles({
      allowMultiple: true,
    })) {
      if (!(await offerUpload(file).catch(showError))) {
        await platform.deviceFiles.deletePath(file.path);
      }
    }
  }

  return async () => {
    const runAction = await chooseOption<() => Promise<unknown>>({
      title: t('files.add'),
      options: [
        {
          label: t('files.newFile'),
          icon: FilePlus,
          value: () => promptForEntry(t('files.newFile'), 'file'),
        },
        {
          label: t('files.newDirectory'),
          icon: FolderPlus,
          value: () => promptForEntry(t('files.newDirectory'), 'directory'),
        },
        { label: t('files.upload'), icon: Upload, value: pickUploads },
      ],
    });
    await runAction?.().catch(showError);
  };
}
