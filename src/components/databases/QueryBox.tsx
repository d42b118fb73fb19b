import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useDraft } from '../../hooks/useDraft';
import { useServices } from '../../hooks/useServices';
import { translateError } from '../../i18n/translateError';
import type { QueryConsole } from '../../services/databases/QueryConsole';
import { spacing } from '../../theme';
import { Button, TextField } from '../ui';

export function QueryBox({ queryConsole }: { queryConsole: QueryConsole }) {
  const { t } = useTranslation();
  const { drafts } = useServices().databases;
  const { text, saveError, setText } = useDraft(drafts, queryConsole.draftKey);
  const activity = useStore(queryConsole.store, state => state.activity);

  function runQuery() {
    Keyboard.dismiss();
    void queryConsole.runQuery(text);
  }

  return (
    <View style={styles.box}>
      <TextField
        multiline
        monospace
        // On iOS, other keyboards turn quotes and double hyphens into typographic ones.
        keyboardType="ascii-capable"
        label={t('databases.query')}
        placeholder="SELECT * FROM …"
        value={text}
        error={saveError ? translateError(t, saveError) : undefined}
        onChangeText={setText}
        style={styles.input}
      />
      {/* Separate buttons, so that a late tap on Cancel cannot run the query again. */}
      <View style={styles.buttons}>
        <Button
          compact
          variant="secondary"
          icon={Square}
          label={t('common.cancel')}
          disabled={activity === 'idle' || activity === 'cancelling'}
          onPress={() => queryConsole.cancelQuery()}
        />
        <Button
          compact
          icon={Play}
          label={t('databases.run')}
          disabled={activity !== 'idle' || text.trim() === ''}
          onPress={runQuery}
          style={styles.runButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: spacing.sm, padding: spacing.lg },
  input: { maxHeight: 160 },
  buttons: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  runButton: { flex: 1, maxWidth: 240 },
});
