import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { KeyImportForm } from '../../hooks/useKeyImport';
import { spacing } from '../../theme';
import { Banner, Button, FormTextField } from '../ui';

/** Goes outside the scrolling fields, so that it is visible whichever one has the focus. */
export function KeyImportStatus({
  form,
  rounded,
}: {
  form: KeyImportForm;
  rounded?: boolean;
}) {
  const { t } = useTranslation();
  if (form.isUnlocking) {
    return <Banner isBusy rounded={rounded} message={t('keys.unlocking')} />;
  }
  return form.errorMessage ? (
    <Banner
      tone="danger"
      icon={CircleAlert}
      rounded={rounded}
      message={form.errorMessage}
    />
  ) : null;
}

export function KeyImportFields({ form }: { form: KeyImportForm }) {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.sources}>
        <Button
          compact
          variant="tinted"
          icon={ClipboardPaste}
          label={t('keys.paste')}
          onPress={form.pasteKey}
          style={styles.source}
        />
        <Button
          compact
          variant="tinted"
          icon={FolderOpen}
          label={t('keys.chooseFile')}
          onPress={form.chooseFile}
          style={styles.source}
        />
      </View>
      <FormTextField
        multiline
        monospace
        control={form.control}
        name="keyText"
        importantForAutofill="no"
        label={t('keys.privateKey')}
        hint={t('keys.privateKeyHint')}
        style={styles.keyText}
      />
      <FormTextField
        secureTextEntry
        control={form.control}
        name="passphrase"
        enterKeyHint="done"
        label={t('keys.passphrase')}
        hint={t('keys.passphraseHint')}
        onSubmitEditing={form.submitForm}
      />
      <FormTextField
        control={form.control}
        name="label"
        enterKeyHint="done"
        label={t('common.name')}
        placeholder={t('keys.defaultImportName')}
        onSubmitEditing={form.submitForm}
      />
    </>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', gap: spacing.sm },
  source: { flexGrow: 1 },
  keyText: { height: 132 },
});
