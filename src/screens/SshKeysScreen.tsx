import { useQueries } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import Import from 'lucide-react-native/icons/import';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyDetailsSheet } from '../components/keys/KeyDetailsSheet';
import { KEY_TYPE_NAMES } from '../components/keys/keyTypeNames';
import {
  IconButton,
  Row,
  Screen,
  Section,
  useCopyText,
  useDialogs,
} from '../components/ui';
import { useRecords } from '../hooks/useRecords';
import { useServices } from '../hooks/useServices';
import type { SshKey } from '../services/keys/createKeyService';

interface Props {
  isFocused: boolean;
  onBack(): void;
  onImportKey(): void;
}

export function SshKeysScreen({ isFocused, onBack, onImportKey }: Props) {
  const { t } = useTranslation();
  const { connections, hosts, keys } = useServices();
  const { promptText } = useDialogs();
  const copyText = useCopyText();
  const hostRecords = useRecords(hosts.collection);
  const sshKeys = [...useRecords(keys.collection)].sort(
    (first, second) => first.createdAt - second.createdAt,
  );
  const [selectedKeyId, setSelectedKeyId] = useState<string>();
  const selectedKey = sshKeys.find(key => key.id === selectedKeyId);
  const privateKeyQueries = useQueries({
    queries: sshKeys.map(({ id }) => ({
      queryKey: ['hasPrivateKey', id],
      queryFn: () => keys.hasPrivateKey(id),
      // Read again after the import screen, which restores a private key without changing its record.
      enabled: isFocused,
      gcTime: 0,
    })),
  });

  const isPrivateKeyMissing = (key: SshKey) =>
    privateKeyQueries[sshKeys.indexOf(key)]?.data === false;

  const listHostNames = (key: SshKey) =>
    hostRecords
      .filter(host => connections.getLoginKeyId(host) === key.id)
      .map(host => host.name);

  function describeKey(key: SshKey): string {
    if (isPrivateKeyMissing(key)) {
      return `${KEY_TYPE_NAMES[key.type]} · ${t('keys.privateKeyMissing')}`;
    }
    const count = listHostNames(key).length;
    return `${KEY_TYPE_NAMES[key.type]} · ${count > 0 ? t('keys.hostCount', { count }) : t('keys.unused')}`;
  }

  async function generateKey(): Promise<void> {
    const key = await promptText({
      title: t('keys.generate'),
      label: t('common.name'),
      initialValue: t('hosts.editor.generatedKeyLabel', {
        number: sshKeys.length + 1,
      }),
      confirmLabel: t('keys.generateConfirm'),
      onSubmit: keys.generateKey,
    });
    setSelectedKeyId(key?.id);
  }

  return (
    <Screen scrollable title={t('keys.title')} onBack={onBack}>
      <Section>
        <Row
          icon={Plus}
          label={t('keys.generate')}
          description={t('keys.generateDescription')}
          onPress={generateKey}
        />
        <Row
          showChevron
          icon={Import}
          label={t('keys.import')}
          description={t('keys.importDescription')}
          onPress={() => onImportKey()}
        />
      </Section>
      <Section title={t('keys.listTitle')} footer={t('keys.listFooter')}>
        {sshKeys.length === 0 && (
          <Row
            icon={KeyRound}
            tone="neutral"
            label={t('keys.emptyTitle')}
            description={t('keys.emptyMessage')}
          />
        )}
        {sshKeys.map(key => (
          <Row
            key={key.id}
            icon={KeyRound}
            tone={isPrivateKeyMissing(key) ? 'warning' : undefined}
            label={key.label}
            description={describeKey(key)}
            onPress={() => setSelectedKeyId(key.id)}
            actions={
              <IconButton
                icon={Copy}
                iconSize={18}
                color="secondary"
                label={t('keys.copyPublicKeyOf', { label: key.label })}
                onPress={() => copyText(key.publicKey)}
              />
            }
          />
        ))}
      </Section>
      {selectedKey && (
        <KeyDetailsSheet
          sshKey={selectedKey}
          hostNames={listHostNames(selectedKey)}
          isPrivateKeyMissing={isPrivateKeyMissing(selectedKey)}
          onDismiss={() => setSelectedKeyId(undefined)}
        />
      )}
    </Screen>
  );
}
