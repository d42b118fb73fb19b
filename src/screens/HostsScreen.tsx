import FolderTree from 'lucide-react-native/icons/folder-tree';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Server from 'lucide-react-native/icons/server';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Companion } from '../components/companion/Companion';
import type { OpenHostDestination } from '../components/hosts/hostDestination';
import { HostList } from '../components/hosts/HostList';
import { UnreadableRecordsBanner } from '../components/hosts/UnreadableRecordsBanner';
import { SyncAttentionBanner } from '../components/sync/SyncAttentionBanner';
import {
  Chip,
  EmptyState,
  IconButton,
  Screen,
  SearchField,
} from '../components/ui';
import { useGroups } from '../hooks/useGroups';
import { useHasSidebar } from '../hooks/useHasSidebar';
import { useHostSections } from '../hooks/useHostSections';
import { useServices } from '../hooks/useServices';
import { spacing } from '../theme';

interface Props {
  /** The group selected in the sidebar. */
  groupId: string | undefined;
  onAddHost(): void;
  onManageGroups(): void;
  onOpenSync(): void;
  onOpen: OpenHostDestination;
}

export function HostsScreen({
  groupId,
  onAddHost,
  onManageGroups,
  onOpenSync,
  onOpen,
}: Props) {
  const { t } = useTranslation();
  const hasSidebar = useHasSidebar();
  const hasHosts = useStore(
    useServices().hosts.collection.store,
    state => state.records.size > 0,
  );
  const group = useGroups().find(candidate => candidate.id === groupId);
  const [query, setQuery] = useState('');
  const [isActiveOnly, setIsActiveOnly] = useState(false);
  const sections = useHostSections({ query, groupId: group?.id, isActiveOnly });
  const addAction = { label: t('hosts.addHost'), onPress: onAddHost };

  function clearFilters() {
    setQuery('');
    setIsActiveOnly(false);
  }

  function renderContent() {
    if (!hasHosts) {
      return (
        <EmptyState
          icon={Server}
          title={t('hosts.emptyTitle')}
          message={t('hosts.emptyMessage')}
          action={addAction}
        />
      );
    }
    if (sections.length > 0) {
      return <HostList sections={sections} onOpen={onOpen} />;
    }
    if (query === '' && !isActiveOnly) {
      return (
        <EmptyState
          icon={FolderTree}
          title={t('hosts.emptyGroupTitle')}
          message={t('hosts.emptyGroupMessage')}
          action={addAction}
        />
      );
    }
    return (
      <EmptyState
        icon={SearchX}
        title={t('hosts.noMatchTitle')}
        message={
          isActiveOnly ? t('hosts.noActiveMessage') : t('hosts.noMatchMessage')
        }
        action={{ label: t('hosts.clearFilters'), onPress: clearFilters }}
      />
    );
  }

  const headerActions = (
    <>
      {!hasSidebar && <Companion />}
      <IconButton
        icon={FolderTree}
        label={t('hosts.groups.title')}
        onPress={onManageGroups}
      />
      {hasHosts && (
        <IconButton
          filled
          icon={Plus}
          label={t('hosts.addHost')}
          onPress={onAddHost}
        />
      )}
    </>
  );

  return (
    <Screen
      title={group?.name ?? t('hosts.title')}
      actions={headerActions}
      banner={
        <>
          <UnreadableRecordsBanner />
          <SyncAttentionBanner onOpenSync={onOpenSync} />
        </>
      }
    >
      {hasHosts && (
        <View style={styles.filters}>
          <View style={styles.search}>
            <SearchField
              label={t('hosts.search')}
              placeholder={t('common.search')}
              value={query}
              onChangeText={setQuery}
            />
          </View>
          <Chip
            label={t('hosts.activeOnly')}
            isChecked={isActiveOnly}
            onChange={setIsActiveOnly}
          />
        </View>
      )}
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  search: { flex: 1 },
});
