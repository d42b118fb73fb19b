import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { translateError } from '../../i18n/translateError';
import type { EditorTab } from '../../services/editor/tabSchema';
import { spacing } from '../../theme';
import { hasErrorCode } from '../../utils/errors';
import { TransferList } from '../files/TransferList';
import { Button, EmptyState, ErrorState } from '../ui';
import { useEncodingChoice } from './useEncodingChoice';

/** Says why a file did not open, and offers the ways on. */
export function OpenFailure({ tab }: { tab: EditorTab }) {
  const { t } = useTranslation();
  const { editor, files } = useServices();
  const chooseEncoding = useEncodingChoice();
  const { id, hostId, path, error } = tab;

  if (
    !hasErrorCode(
      error,
      'fileIsBinary',
      'fileTooLargeToEdit',
      'fileEncodingMismatch',
    )
  ) {
    return (
      <ErrorState
        title={t('editor.openFailed')}
        error={error}
        onRetry={() => editor.selectTab(id)}
      />
    );
  }

  const downloadAction = {
    label: t('files.download'),
    onPress: () => files.transfers.startDownload(hostId, path),
  };
  const encodingAction = {
    label: t('editor.chooseEncoding'),
    async onPress() {
      const file = editor.getFile(id);
      const encoding = await chooseEncoding(tab.encoding);
      if (encoding) {
        await file.reload(encoding);
      }
    },
  };
  // UTF-16 text looks binary, so a binary file can still be given an encoding.
  const [mainAction, otherAction] =
    error.code === 'fileEncodingMismatch'
      ? [encodingAction, downloadAction]
      : [downloadAction, encodingAction];

  return (
    <>
      <EmptyState
        icon={FileX}
        tone="warning"
        title={t('editor.openFailed')}
        message={translateError(t, error)}
        action={mainAction}
      />
      {error.code !== 'fileTooLargeToEdit' && (
        <Button variant="plain" {...otherAction} style={styles.otherAction} />
      )}
      <TransferList hostId={hostId} />
    </>
  );
}

const styles = StyleSheet.create({
  otherAction: { alignSelf: 'center', marginBottom: spacing.lg },
});
