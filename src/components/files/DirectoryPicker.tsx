import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDirectory } from '../../hooks/useDirectory';
import type { DirectoryEntry } from '../../platform/remote/fileSystem';
import { spacing } from '../../theme';
import { joinPath } from '../../utils/remotePath';
import { AppText, IconButton, Sheet, SheetButtons } from '../ui';
import { Breadcrumbs } from './Breadcrumbs';
import { DirectoryList } from './DirectoryList';
import { usePathPrompt } from './usePathPrompt';

/** A fixed height keeps the buttons still from one directory to the next. */
const LIST_HEIGHT_RATIO = 0.45;

interface Props {
  hostId: string;
  /** May be empty, relative or start with `~`. A missing directory starts at home. */
  initialPath: string;
  title?: string;
  /** `path` is absolute. */
  onSelect(path: string): void;
  onDismiss(): void;
}

/** Dot directories come last, because a home directory has a screenful of them. */
function listSubdirectories(entries: DirectoryEntry[]): DirectoryEntry[] {
  const directories = entries.filter(entry => entry.type === 'directory');
  return [
    ...directories.filter(({ name }) => !name.startsWith('.')),
    ...directories.filter(({ name }) => name.startsWith('.')),
  ];
}

/** A sheet that browses the server's directories, open while it is mounted. */
export function DirectoryPicker({
  hostId,
  initialPath,
  title,
  onSelect,
  onDismiss,
}: Props) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const directory = useDirectory(hostId, initialPath);
  const { path, entries, openPath } = directory;
  const promptForPath = usePathPrompt(hostId, openPath);
  const subdirectories = useMemo(
    () => entries && listSubdirectories(entries),
    [entries],
  );

  return (
    <Sheet
      edgeToEdge
      title={title ?? t('files.chooseDirectory')}
      onDismiss={onDismiss}
      footer={
        <SheetButtons
          confirmLabel={t('files.useDirectory')}
          isConfirmDisabled={!entries}
          onConfirm={() => path && onSelect(path)}
          onCancel={onDismiss}
        />
      }
    >
      <View style={styles.pathBar}>
        <View style={styles.breadcrumbs}>
          {!!path && <Breadcrumbs path={path} onOpenPath={openPath} />}
        </View>
        <IconButton
          icon={TextCursorInput}
          label={t('files.goToDirectory')}
          onPress={promptForPath}
        />
      </View>
      <View style={{ height: height * LIST_HEIGHT_RATIO }}>
        <DirectoryList
          directory={{ ...directory, entries: subdirectories }}
          onOpen={entry => path && openPath(joinPath(path, entry.name))}
          emptyState={
            <AppText color="secondary" style={styles.emptyText}>
              {t('files.noSubdirectories')}
            </AppText>
          }
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pathBar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
  },
  breadcrumbs: { flex: 1 },
  emptyText: { padding: spacing.xxl, textAlign: 'center' },
});
