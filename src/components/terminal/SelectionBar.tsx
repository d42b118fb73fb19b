import Copy from 'lucide-react-native/icons/copy';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ViewCommand } from '../../terminal/pageProtocol';
import { spacing, useTheme } from '../../theme';
import { Button, IconButton } from '../ui';

interface Props {
  isConnected: boolean;
  postCommand(command: ViewCommand): void;
  onPaste(): void;
}

/** Covers the key row: a floating menu would hide text, and a resize would clear the selection. */
export function SelectionBar({ isConnected, postCommand, onPaste }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.bar,
        { backgroundColor: colors.page },
      ]}
    >
      <Button
        compact
        icon={Copy}
        label={t('common.copy')}
        onPress={() => postCommand({ type: 'copySelection' })}
        style={styles.button}
      />
      <Button
        compact
        variant="secondary"
        label={t('terminal.paste.action')}
        disabled={!isConnected}
        onPress={() => onPaste()}
        style={styles.button}
      />
      <Button
        compact
        variant="secondary"
        label={t('terminal.selection.selectAll')}
        onPress={() => postCommand({ type: 'selectAll' })}
        style={[styles.button, styles.shrinkable]}
      />
      <IconButton
        icon={X}
        label={t('terminal.selection.clear')}
        onPress={() => postCommand({ type: 'clearSelection' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
  },
  button: { flexGrow: 1, maxWidth: 180 },
  shrinkable: { flexShrink: 1 },
});
