import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import type { SshKey } from '../../services/keys/createKeyService';
import { spacing } from '../../theme';
import { DetailBox } from '../connections/DetailBox';
import { AppText, Banner, Button, Sheet, useCopyText, useDialogs } from '../ui';
import { KEY_TYPE_NAMES } from './keyTypeNames';

interface Props {
  sshKey: SshKey;
  /** The hosts that log in with this key. */
  hostNames: string[];
  isPrivateKeyMissing: boolean;
  onDismiss(): void;
}

export function KeyDetailsSheet({
  sshKey,
  hostNames,
  isPrivateKeyMissing,
  onDismiss,
}: Props) {
  const { t } = useTranslation();
  const { keys } = useServices();
  const { confirmAction, promptText, showError } = useDialogs();
  const copyText = useCopyText();
  const { id, label } = sshKey;
  const names = hostNames.join(', ');

  const renameKey = () =>
    promptText({
      title: t('keys.renameTitle'),
      label: t('common.name'),
      confirmLabel: t('common.save'),
      initialValue: label,
      onSubmit: text => keys.renameKey(id, text),
    });

  async function deleteKey(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('keys.deleteTitle', { label }),
      message: names
        ? t('keys.deleteMessageInUse', { names })
        : t('keys.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await keys.deleteKey(id).catch(showError);
    }
  }

  return (
    <Sheet
      title={label}
      message={names ? t('keys.usedBy', { names }) : t('keys.unused')}
      onDismiss={onDismiss}
      footer={
        <>
          <Button
            icon={Copy}
            label={t('keys.copyPublicKey')}
            onPress={() => copyText(sshKey.publicKey)}
          />
          <View style={styles.actions}>
            <Button
              variant="secondary"
              icon={Pencil}
              label={t('common.rename')}
              onPress={renameKey}
              style={styles.action}
            />
            <Button
              variant="secondary"
              icon={Trash}
              label={t('common.delete')}
              onPress={deleteKey}
              style={styles.action}
            />
          </View>
        </>
      }
    >
      {isPrivateKeyMissing && (
        <Banner
          rounded
          tone="warning"
          message={t('keys.privateKeyMissingMessage')}
        />
      )}
      <DetailBox
        label={t('keys.fingerprint')}
        note={KEY_TYPE_NAMES[sshKey.type]}
      >
        {sshKey.fingerprintSha256}
      </DetailBox>
      <DetailBox label={t('keys.publicKey')}>{sshKey.publicKey}</DetailBox>
      <AppText variant="footnote" color="secondary">
        {t('keys.publicKeyHint')}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
