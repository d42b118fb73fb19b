import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { translateError } from '../../i18n/translateError';
import type { Transfer } from '../../services/files/createTransferQueue';
import { spacing, useTheme } from '../../theme';
import { getBaseName } from '../../utils/remotePath';
import { Button, IconButton, ProgressBar, Row } from '../ui';

function TransferRow({ transfer }: { transfer: Transfer }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { transfers } = useServices().files;
  const { id, direction, state, error, size, transferredBytes } = transfer;
  const name = getBaseName(transfer.remotePath);
  const isActive = state === 'waiting' || state === 'running';

  function describeState(): string {
    if (error || state === 'failed') {
      return translateError(t, error);
    }
    if (state === 'running' && size > 0) {
      return t('files.transfer.progress', {
        transferred: formatBytes(transferredBytes),
        total: formatBytes(size),
      });
    }
    if (state === 'done') {
      return t(`files.transfer.${direction}Done`);
    }
    return t(isActive ? 'files.transfer.waiting' : 'files.transfer.downloaded');
  }

  return (
    <View>
      <Row
        label={name}
        description={describeState()}
        icon={direction === 'upload' ? Upload : Download}
        tone={error ? 'danger' : 'accent'}
        actions={
          <>
            {state === 'failed' && (
              <Button
                compact
                variant="plain"
                label={t('common.retry')}
                onPress={() => transfers.retryTransfer(transfer)}
              />
            )}
            {state === 'downloaded' && (
              <Button
                compact
                variant="plain"
                label={t('common.save')}
                onPress={() => transfers.exportDownload(transfer)}
              />
            )}
            <IconButton
              icon={X}
              iconSize={18}
              color="secondary"
              label={t(
                isActive ? 'files.transfer.cancel' : 'files.transfer.dismiss',
                { name },
              )}
              onPress={() => transfers.removeTransfer(id)}
            />
          </>
        }
      />
      {state === 'running' && (
        <View style={styles.progress}>
          <ProgressBar
            label={t(`files.transfer.${direction}`, { name })}
            fraction={transferredBytes / (size || 1)}
          />
        </View>
      )}
    </View>
  );
}

export function TransferList({ hostId }: { hostId: string }) {
  const { colors } = useTheme();
  const transfers = useStore(
    useServices().files.transfers.store,
    state => state.transfers,
  ).filter(transfer => transfer.hostId === hostId);
  if (transfers.length === 0) {
    return null;
  }
  return (
    <ScrollView
      style={[
        styles.list,
        { backgroundColor: colors.card, borderColor: colors.hairline },
      ]}
    >
      {transfers.map(transfer => (
        <TransferRow key={transfer.id} transfer={transfer} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 0,
    maxHeight: '35%',
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
