import Folder from 'lucide-react-native/icons/folder';
import FolderSearch from 'lucide-react-native/icons/folder-search';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import type { ProjectDirectory } from '../../hooks/useProjectDirectory';
import { DirectoryPicker } from '../files/DirectoryPicker';
import { IconButton, InputBox, useDialogs } from '../ui';

export function useDirectoryPicker(directory: ProjectDirectory) {
  const { showDialog } = useDialogs();
  return async () => {
    const path = await showDialog<string | null>(close => (
      <DirectoryPicker
        hostId={directory.hostId}
        initialPath={directory.text}
        onSelect={close}
        onDismiss={() => close(null)}
      />
    ));
    if (path) {
      directory.selectPath(path);
    }
  };
}

/** The path can be typed, because browsing needs SFTP and the tools do not. */
export function DirectoryField({ directory }: { directory: ProjectDirectory }) {
  const { t } = useTranslation();
  const pickDirectory = useDirectoryPicker(directory);
  return (
    <InputBox
      monospace
      // A long path wraps, because its end is what identifies the project.
      multiline
      blurOnSubmit
      style={styles.input}
      icon={Folder}
      label={t('search.directory')}
      placeholder={t('search.directory')}
      enterKeyHint="done"
      value={directory.text}
      onChangeText={directory.setText}
      onSubmitEditing={Keyboard.dismiss}
      onBlur={directory.submitText}
      actions={
        <IconButton
          icon={FolderSearch}
          iconSize={20}
          color="accent"
          label={t('search.browse')}
          onPress={pickDirectory}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TOUCH_SIZE, paddingVertical: spacing.md },
});
