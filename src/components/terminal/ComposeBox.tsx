import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { translateError } from '../../i18n/translateError';
import { spacing } from '../../theme';
import { AppText, IconButton, InputBox } from '../ui';
import { undoSmartPunctuation } from './undoSmartPunctuation';

interface Props {
  text: string;
  storageError: unknown;
  /** Can be restored, since a link that has just died swallows what is sent. */
  previousText: string;
  isConnected: boolean;
  onChangeText(text: string): void;
  onSubmit(shouldRun: boolean): void;
  onClose(): void;
}

/** Edits a long command on the device and sends it in one piece. */
export function ComposeBox({
  text,
  storageError,
  previousText,
  isConnected,
  onChangeText,
  onSubmit,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const canSubmit = isConnected && text !== '';
  const fieldAction =
    text === '' && previousText !== '' ? (
      <IconButton
        icon={Undo2}
        iconSize={20}
        label={t('terminal.compose.restore')}
        onPress={() => onChangeText(previousText)}
      />
    ) : (
      <IconButton
        icon={TextCursorInput}
        iconSize={20}
        label={t('terminal.compose.insert')}
        disabled={!canSubmit}
        onPress={() => onSubmit(false)}
      />
    );

  return (
    <View style={styles.row}>
      <IconButton
        icon={X}
        label={t('terminal.compose.close')}
        onPress={() => onClose()}
      />
      <View style={styles.field}>
        <InputBox
          autoFocus
          multiline
          monospace
          smartInsertDelete={false}
          label={t('terminal.compose.field')}
          placeholder={t('terminal.compose.field')}
          value={text}
          onChangeText={value => onChangeText(undoSmartPunctuation(value))}
          actions={fieldAction}
          style={styles.input}
        />
        {!!storageError && (
          <AppText role="alert" variant="footnote" color="danger">
            {translateError(t, storageError)}
          </AppText>
        )}
      </View>
      <IconButton
        filled
        icon={CornerDownLeft}
        iconSize={20}
        label={t('terminal.compose.run')}
        disabled={!canSubmit}
        onPress={() => onSubmit(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingRight: spacing.sm,
  },
  field: { flex: 1, marginRight: spacing.sm },
  input: { minHeight: 74, maxHeight: 130 },
});
