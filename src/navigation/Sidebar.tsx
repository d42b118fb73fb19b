import Folder from 'lucide-react-native/icons/folder';
import Server from 'lucide-react-native/icons/server';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Companion } from '../components/companion/Companion';
import { SessionRow } from '../components/sessions/SessionRow';
import { AppText, SectionHeading } from '../components/ui';
import { useGroups } from '../hooks/useGroups';
import { useOpenSessions } from '../hooks/useOpenSessions';
import { useRecords } from '../hooks/useRecords';
import { useServices } from '../hooks/useServices';
import { spacing, useTheme } from '../theme';
import type { EntryRouteParams } from './routeParams';
import { SidebarItem } from './SidebarItem';
import { useAppNavigation } from './useAppNavigation';

/** `selection` is `undefined` while a screen covers Home. */
export function Sidebar({
  selection,
}: {
  selection: EntryRouteParams['Home'] | undefined;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { switchToRoute, openSession } = useAppNavigation();
  const hosts = useRecords(useServices().hosts.collection);
  const groups = useGroups();
  const sessions = useOpenSessions();
  const selectedGroup = groups.find(group => group.id === selection?.groupId);

  return (
    <View
      role="navigation"
      aria-label={t('sessions.sidebar')}
      style={[
        styles.sidebar,
        {
          backgroundColor: colors.card,
          borderColor: colors.hairline,
          paddingTop: insets.top,
          paddingBottom: insets.bottom + spacing.sm,
          paddingLeft: insets.left,
        },
      ]}
    >
      <View style={styles.header}>
        <AppText variant="title">{t('common.appName')}</AppText>
        <Companion />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled">
        <View role="tablist">
          <SidebarItem
            icon={Server}
            label={t('hosts.title')}
            count={hosts.length}
            isSelected={selection?.tab === 'hosts' && !selectedGroup}
            onPress={() => switchToRoute('Home', { tab: 'hosts' })}
          />
          {groups.map(group => (
            <SidebarItem
              key={group.id}
              icon={Folder}
              label={group.name}
              count={hosts.filter(host => host.groupId === group.id).length}
              isSelected={group === selectedGroup}
              onPress={() =>
                switchToRoute('Home', { tab: 'hosts', groupId: group.id })
              }
            />
          ))}
        </View>
        <View style={styles.heading}>
          <SectionHeading title={t('sessions.title')} />
        </View>
        {sessions.length === 0 && (
          <AppText
            variant="footnote"
            color="secondary"
            style={styles.emptyMessage}
          >
            {t('sessions.emptyTitle')}
          </AppText>
        )}
        {sessions.map(session => (
          <SessionRow
            key={`${session.kind}/${session.id}`}
            session={session}
            onOpen={openSession}
          />
        ))}
      </ScrollView>
      <View role="tablist">
        <SidebarItem
          icon={Settings}
          label={t('settings.title')}
          isSelected={selection?.tab === 'settings'}
          onPress={() => switchToRoute('Home', { tab: 'settings' })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: 300, borderRightWidth: StyleSheet.hairlineWidth },
  header: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xl,
  },
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.xxl },
  emptyMessage: { paddingHorizontal: spacing.xl },
});
