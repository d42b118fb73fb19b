import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PromptOf } from '../../services/connections/createPromptQueue';
import type { Endpoint } from '../../services/hosts/createPasswordStore';
import { spacing } from '../../theme';
import { formatAddress } from '../../utils/formatAddress';
import {
  AppText,
  Banner,
  Button,
  SheetButtons,
  SwitchRow,
  TextField,
  type Tone,
} from '../ui';
import { DetailBox } from './DetailBox';
import { PromptSheet } from './PromptSheet';

function FtpWarning() {
  const { t } = useTranslation();
  return (
    <Banner
      rounded
      tone="warning"
      icon={LockOpen}
      message={t('connections.password.unencrypted')}
    />
  );
}

function EndpointBox({
  label,
  endpoint,
  tone,
}: {
  label: string;
  endpoint: Endpoint;
  tone?: Tone;
}) {
  return (
    <DetailBox label={label} note={endpoint.protocol.toUpperCase()} tone={tone}>
      {formatAddress(endpoint)}
    </DetailBox>
  );
}

export function PasswordPrompt({ prompt }: { prompt: PromptOf<'password'> }) {
  const { t } = useTranslation();
  const [password, setPassword] = useState('');
  const [shouldSave, setShouldSave] = useState(true);
  const submitPassword = () => prompt.submit({ password, shouldSave });
  return (
    <PromptSheet
      hasFocusedField
      prompt={prompt}
      title={t('connections.password.title')}
      hasTypedText={password !== ''}
      footer={
        <SheetButtons
          confirmLabel={t('connections.connect')}
          onConfirm={submitPassword}
          onCancel={prompt.cancel}
        />
      }
    >
      {prompt.host.protocol === 'ftp' && <FtpWarning />}
      <TextField
        autoFocus
        secureTextEntry
        autoComplete="current-password"
        enterKeyHint="go"
        label={t('connections.password.label')}
        value={password}
        error={
          prompt.wasRejected ? t('connections.password.rejected') : undefined
        }
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
      />
      <View style={styles.fullWidth}>
        <SwitchRow
          label={t('connections.password.save')}
          isChecked={shouldSave}
          onChange={setShouldSave}
        />
      </View>
    </PromptSheet>
  );
}

export function ChangedEndpointPrompt({
  prompt,
}: {
  prompt: PromptOf<'changedEndpoint'>;
}) {
  const { t } = useTranslation();
  return (
    <PromptSheet
      prompt={prompt}
      title={t('connections.changedEndpoint.title')}
      footer={
        <>
          <SheetButtons
            confirmLabel={t('connections.changedEndpoint.send')}
            onConfirm={() => prompt.submit('sendSaved')}
            onCancel={prompt.cancel}
          />
          <Button
            variant="plain"
            label={t('connections.changedEndpoint.enterAnother')}
            onPress={() => prompt.submit('enterAnother')}
          />
        </>
      }
    >
      <AppText color="secondary">
        {t('connections.changedEndpoint.message')}
      </AppText>
      {prompt.savedEndpoint && (
        <EndpointBox
          label={t('connections.changedEndpoint.savedFor')}
          endpoint={prompt.savedEndpoint}
        />
      )}
      <EndpointBox
        tone="warning"
        label={t('connections.changedEndpoint.current')}
        endpoint={prompt.host}
      />
      {prompt.host.protocol === 'ftp' && <FtpWarning />}
    </PromptSheet>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -spacing.lg },
});
