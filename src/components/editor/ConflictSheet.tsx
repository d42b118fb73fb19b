import GitCompare from 'lucide-react-native/icons/git-compare';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Upload from 'lucide-react-native/icons/upload';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useServices } from '../../hooks/useServices';
import type { EditorTab } from '../../services/editor/tabSchema';
import { getBaseName } from '../../utils/remotePath';
import { Row, Sheet, SheetButtons } from '../ui';

export function ConflictSheet({
  tab,
  onCompare,
}: {
  tab: EditorTab;
  onCompare(): void;
}) {
  const { t } = useTranslation();
  const { editor } = useServices();
  const name = getBaseName(tab.path);
  const dismissConflict = () =>
    editor.getFile(tab.id).updateTab({ conflict: null });
  const overwriteFile = () => editor.getFile(tab.id).save(tab.conflict);

  useEffect(() => {
    void KeyboardController.dismiss();
  }, []);

  if (!tab.conflict?.remote) {
    return (
      <Sheet
        title={t('editor.conflict.deletedTitle', { name })}
        message={t('editor.conflict.deletedMessage')}
        onDismiss={dismissConflict}
        footer={
          <SheetButtons
            confirmLabel={t('editor.conflict.recreate')}
            onConfirm={overwriteFile}
            onCancel={dismissConflict}
          />
        }
      />
    );
  }
  return (
    <Sheet
      edgeToEdge
      title={t('editor.conflict.title', { name })}
      message={t('editor.conflict.message')}
      onDismiss={dismissConflict}
    >
      <Row
        icon={GitCompare}
        label={t('editor.conflict.compare')}
        description={t('editor.conflict.compareHint')}
        onPress={() => onCompare()}
      />
      <Row
        icon={Upload}
        tone="warning"
        label={t('editor.conflict.overwrite')}
        description={t('editor.conflict.overwriteHint')}
        onPress={overwriteFile}
      />
      <Row
        icon={RefreshCw}
        tone="warning"
        label={t('editor.reload')}
        description={t('editor.conflict.reloadHint')}
        onPress={() => editor.getFile(tab.id).reload()}
      />
    </Sheet>
  );
}
