import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Import from 'lucide-react-native/icons/import';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import type { PromptOf } from '../../services/connections/createPromptQueue';
import { spacing } from '../../theme';
import { KeyImportSheet } from '../keys/KeyImportSheet';
import { KEY_TYPE_NAMES } from '../keys/keyTypeNames';
import { AppText, Banner, Button, Row, SwitchRow } from '../ui';
import { PromptSheet } from './PromptSheet';

export function MissingKeyPrompt({
  prompt,
}: {
  prompt: PromptOf<'missingKey'>;
}) {
  const { t } = useTranslation();
  const sshKeys = useRecords(useServices().keys.collection);
  const [shouldSave, setShouldSave] = useState(true);
  const [isImporting, setIsImporting] = useState(false);
  const submitKey = (keyId: string) => prompt.submit({ keyId, shouldSave });

  if (isImporting) {
    return (
      <KeyImportSheet
        onImported={key => submitKey(key.id)}
        onCancel={() => setIsImporting(false)}
      />
    );
  }
  return (
    <PromptSheet
      prompt={prompt}
      title={t('connections.missingKey.title')}
      footer={
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={prompt.cancel}
        />
      }
    >
      {prompt.isChosenKeyLost ? (
        <Banner
          rounded
          tone="danger"
          icon={CircleAlert}
          message={t('connections.missingKey.lost')}
        />
      ) : (
        <AppText color="secondary">
          {t('connections.missingKey.message')}
        </AppText>
      )}
      <View style={styles.fullWidth}>
        {sshKeys.map(({ id, label, type }) => (
          <Row
            key={id}
            showChevron
            icon={KeyRound}
            label={label}
            description={KEY_TYPE_NAMES[type]}
            onPress={() => submitKey(id)}
          />
        ))}
        <Row
          showChevron
          icon={Import}
          tone="neutral"
          label={t('keys.import')}
          onPress={() => setIsImporting(true)}
        />
        <SwitchRow
          label={t('connections.missingKey.remember')}
          isChecked={shouldSave}
          onChange={setShouldSave}
        />
      </View>
    </PromptSheet>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -spacing.lg },
});
