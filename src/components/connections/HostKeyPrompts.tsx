import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { HostKey } from '../../platform/remote/ssh';
import type { PromptOf } from '../../services/connections/createPromptQueue';
import { AppText, Banner, SheetButtons, TextField, type Tone } from '../ui';
import { DetailBox } from './DetailBox';
import { PromptSheet } from './PromptSheet';

function HostKeyBox({
  label,
  hostKey,
  tone,
}: {
  label: string;
  hostKey: HostKey;
  tone?: Tone;
}) {
  return (
    <DetailBox label={label} note={hostKey.algorithm} tone={tone}>
      {hostKey.fingerprintSha256}
    </DetailBox>
  );
}

export function UnknownHostKeyPrompt({
  prompt,
}: {
  prompt: PromptOf<'unknownHostKey'>;
}) {
  const { t } = useTranslation();
  const keyType = /ed25519|ecdsa|rsa/.exec(prompt.hostKey.algorithm)?.[0];
  return (
    <PromptSheet
      prompt={prompt}
      title={t('connections.unknownKey.title')}
      footer={
        <SheetButtons
          confirmLabel={t('connections.unknownKey.trust')}
          onConfirm={() => prompt.submit(true)}
          onCancel={prompt.cancel}
        />
      }
    >
      <AppText color="secondary">{t('connections.unknownKey.message')}</AppText>
      <HostKeyBox
        label={t('connections.unknownKey.key')}
        hostKey={prompt.hostKey}
      />
      <DetailBox
        label={t('connections.unknownKey.hint')}
      >{`ssh-keygen -lf /etc/ssh/ssh_host_${keyType}_key.pub`}</DetailBox>
    </PromptSheet>
  );
}

export function ChangedHostKeyPrompt({
  prompt,
}: {
  prompt: PromptOf<'changedHostKey'>;
}) {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const word = t('connections.changedKey.confirmationWord');
  return (
    <PromptSheet
      isDanger
      prompt={prompt}
      title={t('connections.changedKey.title')}
      hasTypedText={typedText !== ''}
      footer={
        // In the footer, the field stays above the keyboard however long the warning is.
        <>
          <TextField
            label={t('connections.changedKey.confirmationLabel', { word })}
            value={typedText}
            onChangeText={setTypedText}
          />
          <SheetButtons
            isDestructive
            confirmLabel={t('connections.changedKey.replace')}
            isConfirmDisabled={typedText.trim().toLowerCase() !== word}
            onConfirm={() => prompt.submit(true)}
            onCancel={prompt.cancel}
          />
        </>
      }
    >
      <Banner
        rounded
        tone="danger"
        icon={ShieldAlert}
        message={t('connections.changedKey.warning')}
      />
      <HostKeyBox
        label={t('connections.changedKey.trustedKey')}
        hostKey={prompt.trustedKey}
      />
      <HostKeyBox
        tone="danger"
        label={t('connections.changedKey.newKey')}
        hostKey={prompt.hostKey}
      />
    </PromptSheet>
  );
}
