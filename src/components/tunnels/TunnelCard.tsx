import Cable from 'lucide-react-native/icons/cable';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Globe from 'lucide-react-native/icons/globe';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import { translateError } from '../../i18n/translateError';
import { formatTunnel, type Tunnel } from '../../services/tunnels/tunnelSchema';
import { spacing } from '../../theme';
import { AppText, Banner, Button, IconTile, Section, Toggle } from '../ui';

interface Props {
  tunnel: Tunnel;
  onEdit(): void;
  onOpenInBrowser(): void;
}

const TONES = {
  closed: 'neutral',
  connecting: 'warning',
  connected: 'success',
  reconnecting: 'warning',
  failed: 'danger',
} as const;

export function TunnelCard({ tunnel, onEdit, onOpenInBrowser }: Props) {
  const { t } = useTranslation();
  const { tunnels } = useServices();
  const { state, error } = useStore(tunnels.store, () =>
    tunnels.getStatus(tunnel.id),
  );
  const title = formatTunnel(tunnel);

  return (
    <View role="group" aria-label={title}>
      <Section padded>
        <View style={[styles.row, styles.header]}>
          <IconTile icon={Cable} tone={TONES[state]} />
          <View style={styles.fill}>
            <AppText bold monospace variant="footnote">
              {title}
            </AppText>
            <AppText aria-live="polite" variant="footnote" color="secondary">
              {t(`tunnels.states.${state}`)}
            </AppText>
          </View>
          <Toggle
            label={t('tunnels.toggle', { port: tunnel.localPort })}
            isChecked={state !== 'closed'}
            onChange={isChecked =>
              isChecked
                ? tunnels.startTunnel(tunnel)
                : tunnels.stopTunnel(tunnel.id)
            }
          />
        </View>
        {error && (
          <Banner
            rounded
            tone="danger"
            icon={CircleAlert}
            message={translateError(t, error)}
          />
        )}
        <View style={styles.row}>
          <Button
            compact
            variant="tinted"
            icon={Globe}
            label={t('tunnels.openInBrowser')}
            disabled={state !== 'connected'}
            onPress={onOpenInBrowser}
            style={styles.fill}
          />
          <Button
            compact
            variant="secondary"
            icon={Pencil}
            label={t('common.edit')}
            onPress={onEdit}
          />
        </View>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // Cancels the padding of the toggle's touch target.
  header: { marginRight: -spacing.md },
  fill: { flex: 1 },
});
