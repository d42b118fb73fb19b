import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { useServices } from '../../hooks/useServices';
import { formatHostAddress } from '../../services/hosts/formatHostAddress';
import { isActiveState } from '../../services/hosts/hostList';
import type { Host } from '../../services/hosts/hostSchema';
import { radii, spacing, useTheme } from '../../theme';
import { HostAgentBadge } from '../chat/HostAgentBadge';
import { SESSION_ICONS, STATE_TONES } from '../sessions/sessionAppearance';
import {
  AppText,
  Badge,
  Button,
  IconButton,
  StatusDot,
  useDialogs,
} from '../ui';
import type { OpenHostDestination } from './hostDestination';
import { useHostMenu } from './useHostMenu';

const SSH_DESTINATIONS = ['terminal', 'files', 'agent'] as const;
const FILE_DESTINATIONS = ['files'] as const;

interface Props {
  host: Host;
  onOpen: OpenHostDestination;
}

export const HostCard = memo(function HostCardContent({ host, onOpen }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { hosts } = useServices();
  const { showError } = useDialogs();
  const { state } = useConnectionStatus(host.id);
  const isReadOnly = useStore(hosts.accessStore, access =>
    access.readOnlyHostIds.has(host.id),
  );
  const openDestination: OpenHostDestination = (hostId, destination) =>
    onOpen(hostId, isReadOnly ? 'paywall' : destination);
  const openMenu = useHostMenu(host, isActiveState(state), openDestination);

  function togglePin() {
    hosts.updateHost(host.id, { pinned: !host.pinned }).catch(showError);
  }

  return (
    <View
      role="group"
      aria-label={host.name}
      style={[styles.card, { backgroundColor: colors.card }]}
    >
      <View style={styles.titleRow}>
        <StatusDot
          tone={STATE_TONES[state]}
          label={t(`hosts.states.${state}`)}
        />
        <AppText variant="headline" numberOfLines={1} style={styles.name}>
          {host.name}
        </AppText>
        <IconButton
          icon={host.pinned ? PinOff : Pin}
          iconSize={18}
          color={host.pinned ? 'accent' : 'secondary'}
          label={host.pinned ? t('hosts.unpin') : t('hosts.pin')}
          disabled={isReadOnly}
          onPress={togglePin}
        />
        <IconButton
          icon={Pencil}
          iconSize={18}
          color="secondary"
          label={t('common.edit')}
          onPress={() => openDestination(host.id, 'edit')}
        />
      </View>
      <View style={styles.details}>
        <AppText
          monospace
          variant="footnote"
          color="secondary"
          numberOfLines={2}
        >
          {formatHostAddress(host)}
        </AppText>
        <View style={styles.badges}>
          <Badge label={host.protocol.toUpperCase()} />
          {host.protocol === 'ftp' && (
            <Badge
              tone="warning"
              icon={LockOpen}
              label={t('common.notEncrypted')}
            />
          )}
          {isReadOnly && <Badge icon={Lock} label={t('hosts.readOnly')} />}
          {host.protocol === 'ssh' && <HostAgentBadge hostId={host.id} />}
        </View>
      </View>
      <View style={styles.actions}>
        {(host.protocol === 'ssh' ? SSH_DESTINATIONS : FILE_DESTINATIONS).map(
          (destination, index) => (
            <Button
              key={destination}
              compact
              variant={index === 0 && !isReadOnly ? 'tinted' : 'secondary'}
              icon={SESSION_ICONS[destination]}
              label={t(`sessions.kinds.${destination}`)}
              onPress={() => openDestination(host.id, destination)}
              style={styles.action}
            />
          ),
        )}
        <IconButton
          icon={Ellipsis}
          iconSize={20}
          label={t('common.more')}
          onPress={() => openMenu().catch(showError)}
          style={[styles.moreButton, { backgroundColor: colors.control }]}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: radii.lg },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingTop: spacing.xs,
  },
  name: { flex: 1, marginLeft: spacing.sm },
  details: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    padding: spacing.md,
  },
  action: { flexGrow: 1, paddingHorizontal: 2 },
  moreButton: { borderRadius: radii.md },
});
