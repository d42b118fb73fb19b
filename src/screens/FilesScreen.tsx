import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import ServerOff from 'lucide-react-native/icons/server-off';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Breadcrumbs } from '../components/files/Breadcrumbs';
import { DirectoryBanner } from '../components/files/DirectoryBanner';
import { DirectoryList } from '../components/files/DirectoryList';
import { TransferList } from '../components/files/TransferList';
import { useAddMenu } from '../components/files/useAddMenu';
import { useEntryActions } from '../components/files/useEntryActions';
import { usePathPrompt } from '../components/files/usePathPrompt';
import {
  Badge,
  EmptyState,
  IconButton,
  Screen,
  SearchField,
  useDialogs,
} from '../components/ui';
import { useFileBrowser } from '../hooks/useFileBrowser';
import { useHost } from '../hooks/useHost';
import type { Host } from '../services/hosts/hostSchema';
import { spacing } from '../theme';

/** About one phone screen of rows. */
const MIN_ENTRY_COUNT_FOR_FILTER = 12;

interface Props {
  /** Without it, the screen resumes the host's session or opens its default directory. */
  initialPath: string | undefined;
  isFocused: boolean;
  onBack(): void;
  onOpenFile(path: string): void;
}

function HostFiles({
  host,
  onBack,
  ...browserOptions
}: Props & { host: Host }) {
  const { t } = useTranslation();
  const { chooseOption, showError } = useDialogs();
  const {
    directory,
    startPath,
    filter,
    setFilter,
    matchingEntries,
    openPath,
    openEntry,
  } = useFileBrowser(host, browserOptions);
  const { path, entries } = directory;
  const { showEntryActions, deletingName } = useEntryActions(
    host.id,
    path ?? '/',
  );
  const showAddMenu = useAddMenu(host.id, directory);
  const promptForPath = usePathPrompt(host.id, openPath);
  const hasFilter =
    filter !== '' || (entries?.length ?? 0) >= MIN_ENTRY_COUNT_FOR_FILTER;

  async function showMenu(): Promise<void> {
    const runAction = await chooseOption<() => unknown>({
      title: t('files.title'),
      options: [
        {
          label: t('files.goToDirectory'),
          icon: TextCursorInput,
          value: promptForPath,
        },
        { label: t('files.refresh'), icon: RefreshCw, value: directory.reload },
      ],
    });
    runAction?.();
  }

  return (
    <Screen
      title={t('files.title')}
      subtitle={host.name}
      onBack={onBack}
      actions={
        <>
          {host.protocol === 'ftp' && (
            <View>
              <Badge
                tone="warning"
                icon={LockOpen}
                label={t('common.notEncrypted')}
              />
            </View>
          )}
          <IconButton
            icon={Plus}
            color="accent"
            label={t('files.add')}
            disabled={!entries}
            onPress={showAddMenu}
          />
          <IconButton
            icon={Ellipsis}
            label={t('common.more')}
            onPress={showMenu}
          />
        </>
      }
      banner={
        <DirectoryBanner
          hostId={host.id}
          directory={directory}
          startPath={startPath}
          deletingName={deletingName}
        />
      }
    >
      {!!path && <Breadcrumbs path={path} onOpenPath={openPath} />}
      {hasFilter && (
        <View style={styles.filter}>
          <SearchField
            label={t('files.filter')}
            placeholder={t('files.filter')}
            value={filter}
            onChangeText={setFilter}
          />
        </View>
      )}
      <View style={styles.list}>
        <DirectoryList
          key={filter}
          directory={{ ...directory, entries: matchingEntries }}
          onOpen={entry => openEntry(entry).catch(showError)}
          onShowActions={showEntryActions}
          emptyState={
            entries?.length ? (
              <EmptyState
                icon={SearchX}
                title={t('files.noMatchesTitle')}
                message={t('files.noMatchesMessage')}
              />
            ) : (
              <EmptyState
                icon={FolderOpen}
                title={t('files.emptyTitle')}
                message={t('files.emptyMessage')}
                action={{ label: t('files.addFirst'), onPress: showAddMenu }}
              />
            )
          }
        />
      </View>
      <TransferList hostId={host.id} />
    </Screen>
  );
}

export function FilesScreen({ hostId, ...props }: Props & { hostId: string }) {
  const { t } = useTranslation();
  const host = useHost(hostId);
  if (host) {
    return <HostFiles host={host} {...props} />;
  }
  return (
    <Screen title={t('files.title')} onBack={props.onBack}>
      <EmptyState
        icon={ServerOff}
        tone="neutral"
        title={t('files.hostDeletedTitle')}
        message={t('files.hostDeletedMessage')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  list: { flex: 1 },
});
