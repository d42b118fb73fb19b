import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { resolveStartDirectory } from '../../services/files/directories';
import { runWithFileSystem } from '../../services/files/runWithFileSystem';
import { AppError } from '../../utils/errors';
import { stripInvisibleCharacters } from '../../utils/fieldSchemas';
import { useDialogs } from '../ui';

/** Asks for a directory's path, and passes it to `onOpenPath` once the server confirms it. */
export function usePathPrompt(
  hostId: string,
  onOpenPath: (path: string) => void,
) {
  const { t } = useTranslation();
  const { connections } = useServices();
  const { promptText } = useDialogs();

  return () =>
    promptText({
      title: t('files.goToDirectory'),
      label: t('files.path'),
      placeholder: '/var/www',
      confirmLabel: t('files.go'),
      monospace: true,
      async onSubmit(text) {
        const userPath = stripInvisibleCharacters(text).trim();
        const { path, isFallback } = await runWithFileSystem(
          connections,
          hostId,
          fileSystem => resolveStartDirectory(fileSystem, userPath),
        );
        if (isFallback) {
          throw new AppError(
            'remoteDirectoryNotFound',
            'userPath is not a directory',
          );
        }
        onOpenPath(path);
      },
    });
}
